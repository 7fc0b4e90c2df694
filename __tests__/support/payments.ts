import { getNextDueMonth, toMonth } from '@/shared/domain/calendar/calendar';
import { getFirstPlanMonth } from '@/shared/domain/figures/steps';
import { toCents } from '@/shared/domain/money/money';

/** Returns each stretch of equal payments from month 1 on, with its loan and its months. */
export function listPlanStretches(run) {
  const { loans, today, settings } = run.inputsSnapshot;
  const firstPlanMonth = getFirstPlanMonth(run);
  return run.allocations.flatMap(({ loanId, stretches }) => {
    const loan = loans.find(({ id }) => id === loanId);
    const rule = settings.loanRules.find((candidate) => candidate.loanId === loanId) ?? {};
    let endIndex = getNextDueMonth(today, loan.dueDay);
    return stretches.flatMap(({ months, payment }, index) => {
      const startIndex = Math.max(endIndex, firstPlanMonth);
      endIndex += months;
      const isLastPayment = index === stretches.length - 1 && endIndex - startIndex === 1;
      return startIndex < endIndex
        ? [{ loan, rule, payment, startIndex, endIndex, isLastPayment }]
        : [];
    });
  });
}

/** Returns the total paid in each plan month, less that month's one-off extras. */
export function listMonthTotals(run) {
  const centsByMonthIndex = new Map();
  for (const { payment, startIndex, endIndex } of listPlanStretches(run)) {
    const paymentCents = toCents(payment);
    for (let monthIndex = startIndex; monthIndex < endIndex; monthIndex += 1) {
      centsByMonthIndex.set(monthIndex, (centsByMonthIndex.get(monthIndex) ?? 0) + paymentCents);
    }
  }
  const extras = run.strategy === 'lower_monthly' ? [] : run.inputsSnapshot.settings.extras;
  return [...centsByMonthIndex].map(([monthIndex, cents]) => {
    const month = toMonth(monthIndex);
    return {
      month,
      cents: extras.reduce(
        (rest, extra) => rest - (extra.month === month ? toCents(extra.amount) : 0),
        cents,
      ),
    };
  });
}
