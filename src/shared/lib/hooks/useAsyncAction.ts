import { useRef, useState } from 'react';

import { t } from '../i18n';
import { describeError } from '../i18n/describe/errors';
import { showToast } from '../toast';

export interface AsyncAction<Args extends unknown[]> {
  start(...args: Args): Promise<void>;
  isPending: boolean;
}

/** Runs one call of `action` at a time and shows a toast if it rejects. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);

  async function start(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      showToast('error', describeError(error, failureMessage ?? t('errors.saveFailed')));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { start, isPending };
}
