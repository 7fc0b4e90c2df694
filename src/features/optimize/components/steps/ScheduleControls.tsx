import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LoanSchedule } from '@/shared/domain/plans/schedule';
import { getPlannedLoans, type Run } from '@/shared/domain/runs/run';
import { shareText } from '@/shared/lib/files/exportFiles';
import { CSV_FILE } from '@/shared/lib/files/fileTypes';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Caption, Heading } from '@/shared/ui/components/AppText';
import { Button } from '@/shared/ui/components/Button';
import { Column, SpreadRow } from '@/shared/ui/components/Layout';
import { SelectInput } from '@/shared/ui/forms/SelectInput';
import { spacing } from '@/shared/ui/theme';

import { buildScheduleCsv } from '../../scheduleCsv';

export const ALL_LOANS = 'all';

interface Props {
  run: Run;
  /** The schedules that `loanId` selects. */
  schedules: readonly LoanSchedule[];
  loanId: string;
  onLoanChange(loanId: string): void;
}

export function ScheduleControls({ run, schedules, loanId, onLoanChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const shareAction = useAsyncAction(
    () =>
      shareText(
        `Downslope-schedule-${run.inputsSnapshot.today}.csv`,
        buildScheduleCsv(schedules, locale),
        CSV_FILE,
      ),
    t('errors.shareFailed'),
  );
  return (
    <Column style={styles.controls}>
      <SpreadRow>
        <Heading>{t('optimize.steps.schedule')}</Heading>
        <Button
          variant="pill"
          icon={Share}
          label={t('optimize.steps.shareCsv')}
          isBusy={shareAction.isPending}
          onPress={shareAction.start}
        />
      </SpreadRow>
      <SelectInput
        label={t('optimize.steps.loanFilter')}
        value={loanId}
        options={[
          { value: ALL_LOANS, label: t('optimize.steps.allLoans') },
          ...getPlannedLoans(run).map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={onLoanChange}
      />
      {run.warnings.some(({ code }) => code === 'balance_grows') && (
        <Caption>{t('plan.unpaidInterest')}</Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.md },
});
