import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/shared/ui/components/AppText';
import { Card } from '@/shared/ui/components/Card';
import { LinkRow } from '@/shared/ui/components/ListRow';

import { useBackUpAction, useResetAction, useRestoreAction } from '../dataActions';

export function DataCard(): ReactNode {
  const { t } = useTranslation();
  const backUpAction = useBackUpAction();
  const restoreAction = useRestoreAction();
  const resetAction = useResetAction();
  return (
    <Card title={t('settings.data')}>
      <Caption>{t('settings.dataHint')}</Caption>
      <LinkRow
        icon={Upload}
        title={t('settings.backUp')}
        detail={t('settings.backUpHint')}
        onPress={backUpAction.start}
      />
      <LinkRow
        icon={Download}
        title={t('settings.restore')}
        detail={t('settings.restoreHint')}
        onPress={restoreAction.start}
      />
      <LinkRow
        icon={Trash}
        title={t('settings.reset')}
        detail={t('settings.resetHint')}
        onPress={resetAction.start}
      />
    </Card>
  );
}
