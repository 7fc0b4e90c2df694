import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describePaymentChange,
  describePlanLength,
  describeStrategy,
  describeUnusualFirstMonth,
} from '@/shared/lib/i18n/describe/plan';
import { joinDetails } from '@/shared/lib/i18n/formatter';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { AppText, Caption } from '@/shared/ui/components/AppText';
import { FactGrid } from '@/shared/ui/components/Facts';
import { HeroPanel } from '@/shared/ui/components/HeroPanel';
import { IconTile } from '@/shared/ui/components/IconTile';
import { Divider, FillColumn, Row } from '@/shared/ui/components/Layout';

import type { ResultProps } from '../../resultProps';
import { RunStatusBadge } from '../RunStatusBadge';

export function AnswerPanel({ run, figures }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatMoney, formatDay, formatMonth } = formatter;
  return (
    <HeroPanel
      label={t('plan.newPayment')}
      figure={formatMoney(figures.totalPayment)}
      badge={<RunStatusBadge status={run.status} />}
      notes={[
        describePaymentChange(figures, formatter),
        describeUnusualFirstMonth(figures, formatter),
      ]}
    >
      <Row>
        <FillColumn accessible>
          <Caption>{t('plan.debtFree')}</Caption>
          <AppText variant="figure" color="navy">
            {formatDay(figures.debtFreeDate)}
          </AppText>
          <Caption>{describePlanLength(figures)}</Caption>
        </FillColumn>
        <IconTile icon={CalendarCheck} />
      </Row>
      <Divider />
      <FactGrid
        facts={[
          { label: t('plan.totalInterest'), value: formatMoney(figures.totalInterest) },
          { label: t('plan.totalCost'), value: formatMoney(figures.totalCost) },
        ]}
      />
      <Divider />
      <Caption>
        {joinDetails([
          describeStrategy(run.strategy),
          t('plan.startsIn', { month: formatMonth(figures.firstMonthIndex) }),
        ])}
      </Caption>
    </HeroPanel>
  );
}
