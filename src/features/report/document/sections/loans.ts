import { isOpenLoan } from '@/shared/domain/loans/loan';
import { sumMoney } from '@/shared/domain/money/money';
import { t } from '@/shared/lib/i18n';
import { describePromo } from '@/shared/lib/i18n/describe/loan';
import { joinDetails } from '@/shared/lib/i18n/formatter';

import type { Section } from '../paginate';
import type { ReportContext } from '../reportData';
import { createTable } from '../table';

export function createLoansSection({ run, figures, formatter, width }: ReportContext): Section {
  const { formatMoney, formatPercent, formatDay } = formatter;
  const { loans, today } = run.inputsSnapshot;
  const newLoan = run.refinance?.newLoan;
  const rows = [...loans.filter(isOpenLoan), ...(newLoan ? [newLoan] : [])].map((loan) => {
    const line = figures.split.find((candidate) => candidate.loan.id === loan.id);
    return {
      label: loan.name,
      note: joinDetails([
        t(`loan.types.${loan.type}`),
        describePromo(loan, today, formatter),
        !line && t('report.loans.replaced'),
        loan === newLoan && t('report.loans.added'),
      ]),
      figures: [
        formatMoney(loan.balance),
        formatPercent(loan.aprPct),
        String(loan.termMonths),
        String(loan.dueDay),
        ...[line?.minimum, line?.extra].map((amount) =>
          amount === undefined ? t('common.notApplicable') : formatMoney(amount),
        ),
      ],
    };
  });
  const totalRow = {
    label: t(newLoan ? 'report.loans.totalAfterRefinance' : 'plan.schedule.total'),
    figures: [
      formatMoney(figures.totalBalance),
      '',
      '',
      '',
      formatMoney(sumMoney(figures.split, (line) => line.minimum)),
      formatMoney(sumMoney(figures.split, (line) => line.extra)),
    ],
    isTotal: true,
  };
  return createTable(
    t('report.loans.title', { date: formatDay(today) }),
    [
      t('plan.schedule.loan'),
      t('loan.balance'),
      t('loan.apr'),
      t('loanEditor.term'),
      t('loan.dueDay'),
      t('report.loans.required'),
      t('report.loans.extra'),
    ],
    [...rows, totalRow],
    width,
  );
}
