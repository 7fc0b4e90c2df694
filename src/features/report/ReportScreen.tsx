import { useLocales } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { Button } from '@/shared/ui/components/Button';
import { EqualColumns } from '@/shared/ui/components/EqualColumns';
import { Footer } from '@/shared/ui/screen/Footer';
import { DetailHeader } from '@/shared/ui/screen/Header';
import { NotFoundScreen } from '@/shared/ui/screen/NotFoundScreen';
import { Screen } from '@/shared/ui/screen/Screen';

import { OptionsSheet, type ReportChoices } from './components/OptionsSheet';
import { ReportPreview } from './components/ReportPreview';
import { getDefaultPaper } from './document/paper';
import { exportPdf } from './exportPdf';
import { useReport } from './useReport';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ regionCode }] = useLocales();
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const run = useAppState((state) => state.runs.find(({ id }) => id === runId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [choices, setChoices] = useState<ReportChoices>({
    paper: getDefaultPaper(regionCode),
    preparedBy: '',
    preparedFor: '',
    hasFullSchedule: false,
    hasNeutralLabels: false,
    scenarioIds: [],
  });
  const { reportDocument, offers } = useReport(run, choices);
  const exportAction = useAsyncAction(exportPdf, t('errors.pdfFailed'));
  if (!run) return <NotFoundScreen />;

  return (
    <Screen>
      <DetailHeader title={t('report.screen.title')} />
      {reportDocument ? (
        <ReportPreview {...reportDocument} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} style={styles.loading} />
      )}
      <Footer>
        <EqualColumns>
          <Button
            variant="secondary"
            label={t('report.screen.options')}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            icon={Share}
            label={t('report.screen.share')}
            isBusy={!reportDocument || exportAction.isPending}
            onPress={() => reportDocument && exportAction.start(reportDocument)}
          />
        </EqualColumns>
      </Footer>
      {isSheetOpen && (
        <OptionsSheet
          choices={choices}
          offers={offers}
          onApply={(nextChoices) => {
            setChoices(nextChoices);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
});
