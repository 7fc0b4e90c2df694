import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/shared/lib/navigation';

import { createDiscardQuestion } from '../overlays/ConfirmDialog';
import { useConfirm } from '../overlays/ConfirmProvider';

/** Asks before any exit drops unsaved changes. Returns a function that leaves without asking. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isExitApproved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    isExitApproved.current ||= await requestConfirmation(createDiscardQuestion(t));
    if (isExitApproved.current) navigation.dispatch(data.action);
  });

  return () => {
    isExitApproved.current = true;
    goBack();
  };
}
