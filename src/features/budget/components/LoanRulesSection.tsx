import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getLoanRule, setLoanRule } from '@/shared/domain/budget/budget';
import type { LoanSnapshot } from '@/shared/domain/loans/loan';
import { getClearByMonth } from '@/shared/domain/plans/loanRules';
import { getKeptLoans } from '@/shared/domain/refinance/closing';
import { joinDetails } from '@/shared/lib/i18n/formatter';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Disclosure } from '@/shared/ui/components/Disclosure';
import { LinkRow } from '@/shared/ui/components/ListRow';
import { PagedItems } from '@/shared/ui/components/PagedItems';

import type { BudgetSectionProps } from '../budgetForm';
import { LoanRuleSheet } from './LoanRuleSheet';

export function LoanRulesSection({ control, inputs }: BudgetSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const {
    field: { value: rules, onChange },
  } = useController({ control, name: 'loanRules' });
  const [editedLoan, setEditedLoan] = useState<LoanSnapshot | null>(null);

  function describeRule(loan: LoanSnapshot): string {
    const rule = getLoanRule(rules, loan.id);
    const clearByMonth = getClearByMonth(rule, loan);
    const details = joinDetails([
      rule.isMinimumOnly && t('budget.loanRules.minimumOnly'),
      rule.atLeast !== null && `${t('budget.loanRules.atLeast')} ${formatMoney(rule.atLeast)}`,
      rule.atMost !== null && `${t('budget.loanRules.atMost')} ${formatMoney(rule.atMost)}`,
      clearByMonth !== null && `${t('budget.loanRules.clearBy')} ${formatMonth(clearByMonth)}`,
    ]);
    return details || t('budget.loanRules.noRule', { amount: formatMoney(loan.minPayment) });
  }

  return (
    <Disclosure
      title={t('budget.loanRules.title')}
      summary={t('budget.loanRules.summary', { count: rules.length })}
    >
      <PagedItems
        items={getKeptLoans(inputs)}
        renderItem={(loan) => (
          <LinkRow
            title={loan.name}
            detail={describeRule(loan)}
            onPress={() => setEditedLoan(loan)}
          />
        )}
      />
      {editedLoan && (
        <LoanRuleSheet
          loan={editedLoan}
          rule={getLoanRule(rules, editedLoan.id)}
          inputs={inputs}
          onApply={(rule) => {
            onChange(setLoanRule(rules, rule));
            setEditedLoan(null);
          }}
          onClose={() => setEditedLoan(null)}
        />
      )}
    </Disclosure>
  );
}
