import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type Question } from './ConfirmDialog';

type Confirm = (question: Question) => Promise<boolean>;

interface PendingQuestion {
  question: Question;
  resolve(isConfirmed: boolean): void;
}

interface Props {
  children: ReactNode;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const requestConfirmation = use(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm requires a ConfirmProvider');
  return requestConfirmation;
}

export function ConfirmProvider({ children }: Props): ReactNode {
  const [pending, setPending] = useState<PendingQuestion | null>(null);
  const requestConfirmation = useCallback<Confirm>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ question, resolve }));
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    // A follow-up question reuses the open modal: iOS cannot present one while another dismisses.
    setTimeout(() => setPending((current) => (current === pending ? null : current)), 0);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmDialog {...pending.question} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
