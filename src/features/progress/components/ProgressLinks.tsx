import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openRun } from '@/shared/lib/navigation';
import { Card } from '@/shared/ui/components/Card';
import { LinkRow } from '@/shared/ui/components/ListRow';

interface Props {
  runId: string | undefined;
}

export function ProgressLinks({ runId }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <LinkRow
        icon={List}
        title={t('progress.history.title')}
        detail={t('progress.history.hint')}
        onPress={() => router.navigate('/progress/history')}
      />
      <LinkRow
        icon={ReceiptText}
        title={t('entry.titles.statement')}
        detail={t('entry.statementHint')}
        onPress={() => router.navigate('/entries/new?kind=statement')}
      />
      {runId !== undefined && (
        <>
          <LinkRow
            icon={Target}
            title={t('progress.viewPlan')}
            detail={t('progress.viewPlanHint')}
            onPress={() => openRun(runId)}
          />
          <LinkRow
            icon={FileText}
            title={t('optimize.result.exportPdf')}
            detail={t('progress.exportHint')}
            onPress={() => router.navigate(`/report/${runId}`)}
          />
        </>
      )}
    </Card>
  );
}
