import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type BudgetSettings, hasFloor } from '@/shared/domain/budget/budget';
import { buildBudgetFit, type WhatIf } from '@/shared/domain/budget/whatIf';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { StackedBar, Swatch } from '@/shared/ui/charts/StackedBar';
import { AppText, Caption } from '@/shared/ui/components/AppText';
import { Card } from '@/shared/ui/components/Card';
import { Row, WrapRow } from '@/shared/ui/components/Layout';
import { ToneIcon } from '@/shared/ui/components/Notice';
import { colors } from '@/shared/ui/theme';

interface Props {
  whatIf: WhatIf;
  settings: BudgetSettings;
}

export function BudgetBar({ whatIf, settings }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const fit = buildBudgetFit(whatIf, settings);
  if (!fit) return null;

  const tone = fit.shortfall > 0 ? 'error' : 'success';
  const verdict =
    fit.shortfall > 0
      ? t('budget.bar.exceeds', { amount: formatMoney(fit.shortfall) })
      : t('budget.bar.fits', { amount: formatMoney(fit.spare) });
  const hasFloors = settings.loanRules.some(hasFloor);
  const minimums = {
    label: t(hasFloors ? 'budget.bar.minimumsAndFloors' : 'budget.bar.minimums'),
    amount: whatIf.required,
    color: colors.navy,
  };
  const otherSegments = [
    { label: t('budget.bar.over'), amount: fit.shortfall, color: colors.error },
    { label: t('budget.bar.extra'), amount: fit.extra, color: colors.sky },
    { label: t('budget.bar.unspent'), amount: fit.unspent, color: colors.hairline },
    { label: t('budget.buffer'), amount: settings.bufferAmount, color: colors.navyMuted },
  ].filter(({ amount }) => amount > 0);

  return (
    <Card>
      <Row gap="sm">
        <ToneIcon tone={tone} />
        <AppText variant="strong" color={tone}>
          {verdict}
        </AppText>
      </Row>
      <StackedBar
        summary={verdict}
        segments={[{ ...minimums, amount: whatIf.required - fit.shortfall }, ...otherSegments]}
        markAmount={fit.alertAmount}
      />
      <WrapRow>
        {[minimums, ...otherSegments].map(({ label, amount, color }) => (
          <Row key={label} gap="xs">
            <Swatch color={color} />
            <Caption>{`${label} ${formatMoney(amount)}`}</Caption>
          </Row>
        ))}
      </WrapRow>
      <Caption variant="helper">
        {t('budget.bar.alert', {
          threshold: formatPercent(settings.alertThresholdPct),
          amount: formatMoney(fit.alertAmount),
        })}
      </Caption>
    </Card>
  );
}
