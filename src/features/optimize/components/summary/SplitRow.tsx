import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SplitLine } from '@/shared/domain/figures/split';
import { describeSplitReason } from '@/shared/lib/i18n/describe/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Swatch } from '@/shared/ui/charts/StackedBar';
import { AppText, Caption } from '@/shared/ui/components/AppText';
import { FactGrid } from '@/shared/ui/components/Facts';
import { Column, Row, SpreadRow, WrapRow } from '@/shared/ui/components/Layout';
import { colors, radii, spacing } from '@/shared/ui/theme';

interface Props {
  line: SplitLine;
  color: string;
}

export function SplitRow({ line, color }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatMoney, formatDay } = formatter;
  const { loan } = line;
  const previous = formatMoney(line.previousPayment);
  const payment = formatMoney(line.payment);
  const hasExtra = line.extra > 0;

  return (
    <Column
      role="group"
      aria-label={loan.name}
      gap="sm"
      style={[styles.row, hasExtra && styles.rowWithExtra]}
    >
      <SpreadRow>
        <Row gap="sm">
          <Swatch color={color} />
          <AppText variant="cardTitle">{loan.name}</AppText>
        </Row>
        <WrapRow
          accessible
          role="group"
          aria-label={t('optimize.result.paymentChange', { previous, payment })}
          gap="xs"
          style={styles.payment}
        >
          <Caption>{previous}</Caption>
          <ArrowRight size={14} color={colors.grey} />
          <AppText variant="figure" color="navy">
            {payment}
          </AppText>
        </WrapRow>
      </SpreadRow>
      <Column gap="xxs">
        <AppText variant="label" color={hasExtra ? 'navy' : 'darkGrey'}>
          {t(hasExtra ? 'plan.minimumAndExtra' : 'plan.minimumNoExtra', {
            minimum: formatMoney(line.minimum),
            extra: formatMoney(line.extra),
          })}
        </AppText>
        <Caption>{describeSplitReason(line.reason, formatter)}</Caption>
      </Column>
      <FactGrid
        size="label"
        facts={[
          { label: t('loan.dueDay'), value: String(loan.dueDay) },
          { label: t('loan.paidOff'), value: formatDay(line.payoffDate) },
          { label: t('plan.schedule.interest'), value: formatMoney(line.interest) },
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  rowWithExtra: { borderColor: colors.navyMuted, backgroundColor: colors.tintPale },
  payment: { marginLeft: 'auto', justifyContent: 'flex-end' },
});
