import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Day } from '@/shared/domain/calendar/calendar';
import type { ComparisonOption } from '@/shared/domain/figures/comparison';
import type { Strategy } from '@/shared/domain/plans/plan';
import { describeSaving } from '@/shared/lib/i18n/describe/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Swatch } from '@/shared/ui/charts/StackedBar';
import { Badge } from '@/shared/ui/components/Badge';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { FactGrid } from '@/shared/ui/components/Facts';
import { ListRow } from '@/shared/ui/components/ListRow';
import { colors } from '@/shared/ui/theme';

interface Props {
  option: ComparisonOption;
  color: string;
  isChosen: boolean;
  /** Null once the run has been locked. */
  onChoose: ((strategy: Strategy) => void) | null;
}

export function OptionCard({ option, color, isChosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { key, totalInterest, saving } = option;
  const name = t(`plan.strategies.${key}`);
  const formatPayoff = (date: Day | null): string =>
    date === null ? t('common.never') : formatter.formatMonth(date);
  const chooseButton = onChoose && key !== 'as_today' && (
    <Button
      variant="pill"
      label={t('optimize.compare.choose')}
      accessibilityLabel={`${t('optimize.compare.choose')} ${name}`}
      onPress={() => onChoose(key)}
    />
  );

  return (
    <Card style={isChosen && styles.chosen}>
      <ListRow
        leading={<Swatch color={color} />}
        title={name}
        detail={t(`plan.strategyHints.${key}`)}
        trailing={
          isChosen ? <Badge tone="info" label={t('optimize.compare.chosen')} /> : chooseButton
        }
      />
      <FactGrid
        facts={[
          { label: t('plan.monthlyPayment'), value: formatter.formatMoney(option.payment) },
          { label: t('plan.firstPayoff'), value: formatPayoff(option.firstPayoffDate) },
          {
            label: t('plan.totalInterest'),
            value:
              totalInterest === null ? t('common.noEnd') : formatter.formatMoney(totalInterest),
            note: saving === null ? null : describeSaving(saving, formatter),
          },
          { label: t('plan.debtFree'), value: formatPayoff(option.debtFreeDate) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  chosen: { borderColor: colors.navy, backgroundColor: colors.tintMid },
});
