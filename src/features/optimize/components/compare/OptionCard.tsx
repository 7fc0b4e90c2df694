import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ComparisonOption } from '@/shared/domain/figures/comparison';
import type { Strategy } from '@/shared/domain/plans/plan';
import { describePayoffMonth } from '@/shared/lib/i18n/describe/loan';
import { describeSaving } from '@/shared/lib/i18n/describe/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Swatch } from '@/shared/ui/charts/StackedBar';
import { AppText } from '@/shared/ui/components/AppText';
import { Badge } from '@/shared/ui/components/Badge';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { FactGrid } from '@/shared/ui/components/Facts';
import { ListRow } from '@/shared/ui/components/ListRow';
import { colors, getSavingTone, spacing, tones } from '@/shared/ui/theme';

interface Props {
  option: ComparisonOption;
  color: string;
  isChosen: boolean;
  /** Null once the run has been locked. */
  onChoose: ((strategy: Strategy) => void) | null;
}

const SINGLE_LINE_WIDTH = 375;

export function OptionCard({ option, color, isChosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { key, totalInterest, saving } = option;
  const { width, fontScale } = useWindowDimensions();
  const name = t(`plan.strategies.${key}`);
  const chooseButton = onChoose && key !== 'as_today' && (
    <Button
      variant="pill"
      label={t('optimize.compare.choose')}
      accessibilityLabel={`${t('optimize.compare.choose')} ${name}`}
      onPress={() => onChoose(key)}
    />
  );

  return (
    <Card style={[styles.card, isChosen && styles.chosen]}>
      <ListRow
        leading={<Swatch color={color} />}
        title={name}
        detail={t(`plan.strategyHints.${key}`)}
        trailing={
          isChosen ? <Badge tone="info" label={t('optimize.compare.chosen')} /> : chooseButton
        }
      />
      <FactGrid
        size="label"
        columnCount={width / fontScale >= SINGLE_LINE_WIDTH ? 4 : 2}
        facts={[
          { label: t('plan.schedule.payment'), value: formatter.formatMoney(option.payment) },
          {
            label: t('plan.firstPayoff'),
            value: describePayoffMonth(option.firstPayoffDate, formatter),
          },
          { label: t('plan.debtFree'), value: describePayoffMonth(option.debtFreeDate, formatter) },
          {
            label: t('plan.schedule.interest'),
            value:
              totalInterest === null ? t('common.noEnd') : formatter.formatMoney(totalInterest),
          },
        ]}
      />
      {saving !== null && (
        <AppText variant="label" color={tones[getSavingTone(saving)].text}>
          {describeSaving(saving, formatter)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  chosen: { borderColor: colors.navy, backgroundColor: colors.tintMid },
});
