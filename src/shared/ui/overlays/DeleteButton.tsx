import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';

import { useConfirm } from './ConfirmProvider';
import { IconButton } from '../components/IconButton';

interface Props {
  label: string;
  title: string;
  message: string;
  onDelete(): Promise<void>;
}

/** A header action that asks before it calls `onDelete`. */
export function DeleteButton({ label, title, message, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const deleteAction = useAsyncAction(async () => {
    if (
      await requestConfirmation({
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      await onDelete();
    }
  });
  return <IconButton icon={Trash} label={label} onPress={deleteAction.start} />;
}
