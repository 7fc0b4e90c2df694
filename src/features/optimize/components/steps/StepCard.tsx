import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Step } from '@/shared/domain/figures/steps';
import {
  describeStepNotes,
  describeStepPayoffs,
  describeStepPeriod,
} from '@/shared/lib/i18n/describe/plan';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Caption, Heading } from '@/shared/ui/components/AppText';
import { Badge } from '@/shared/ui/components/Badge';
import { Card } from '@/shared/ui/components/Card';
import { FactRow } from '@/shared/ui/components/Facts';
import { Divider, SpreadRow } from '@/shared/ui/components/Layout';
import { PagedItems } from '@/shared/ui/components/PagedItems';
import { colors, spacing } from '@/shared/ui/theme';

interface Props {
  step: Step;
  isFirst: boolean;
  isLast: boolean;
}

export function StepCard({ step, isFirst, isLast }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasPayoff = step.payoffs.length > 0;
  const total = formatter.formatMoney(step.total);

  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.lineAbove, !isFirst && styles.line]} />
        <View style={[styles.node, hasPayoff && styles.payoffNode]}>
          {hasPayoff && <Check size={14} strokeWidth={3} color={colors.white} />}
        </View>
        <View style={[styles.lineBelow, !isLast && styles.line]} />
      </View>
      <Card style={styles.card}>
        <SpreadRow>
          <Heading variant="strong" color="navy">
            {describeStepPeriod(step, formatter)}
          </Heading>
          <Caption>
            {step.firstMonthIndex === step.lastMonthIndex
              ? total
              : t('common.perMonth', { amount: total })}
          </Caption>
        </SpreadRow>
        <Divider />
        <PagedItems
          items={step.payments}
          renderItem={({ loan, payment }) => (
            <FactRow label={loan.name} value={formatter.formatMoney(payment)} />
          )}
        />
        {describeStepNotes(step, formatter).map((note, index) => (
          <Caption key={index}>{note}</Caption>
        ))}
        {describeStepPayoffs(step, formatter).map((payoff, index) => (
          <Badge key={index} tone="success" label={payoff} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  rail: { alignItems: 'center' },
  line: { width: 2, backgroundColor: colors.navyMuted },
  lineAbove: { height: spacing.md },
  lineBelow: { flex: 1 },
  node: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 3,
    borderColor: colors.navy,
    backgroundColor: colors.white,
  },
  payoffNode: { borderColor: colors.success, backgroundColor: colors.success },
  card: { flex: 1, gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md },
});
