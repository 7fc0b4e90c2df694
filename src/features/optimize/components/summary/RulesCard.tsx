import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { needsAttention } from '@/shared/domain/figures/ruleOutcomes';
import { describeRuleOutcome } from '@/shared/lib/i18n/describe/rules';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { AppText, Caption } from '@/shared/ui/components/AppText';
import { Card } from '@/shared/ui/components/Card';
import { FillColumn, Row } from '@/shared/ui/components/Layout';
import { ToneIcon } from '@/shared/ui/components/Notice';
import { PagedItems } from '@/shared/ui/components/PagedItems';

import type { ResultProps } from '../../resultProps';

export function RulesCard({ figures }: Pick<ResultProps, 'figures'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card title={t('plan.rules.title')}>
      <PagedItems
        items={figures.ruleOutcomes}
        renderItem={(outcome) => {
          const { rule, result } = describeRuleOutcome(outcome, formatter);
          return (
            <Row>
              <ToneIcon tone={needsAttention(outcome) ? 'warning' : 'success'} />
              <FillColumn accessible>
                <AppText variant="label">{rule}</AppText>
                <Caption>{result}</Caption>
              </FillColumn>
            </Row>
          );
        }}
      />
    </Card>
  );
}
