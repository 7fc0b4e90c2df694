import type { BudgetSettings } from '@/shared/domain/budget/budget';
import { getDueDate, toMonthIndex } from '@/shared/domain/calendar/calendar';
import { calculateLevelPayment } from '@/shared/domain/loans/amortization';
import { createLoan, type EditTime } from '@/shared/domain/loans/editLoan';
import type { LoanDetails } from '@/shared/domain/loans/loan';
import { planInputsSchema } from '@/shared/domain/plans/plan';
import { buildScheduleRows } from '@/shared/domain/plans/schedule';
import { runTask } from '@/shared/domain/plans/task';
import type { Entry } from '@/shared/domain/progress/entry';
import { createScenario } from '@/shared/domain/refinance/preview';
import type { RefinanceOffer } from '@/shared/domain/refinance/scenario';
import { computeRun, createDraftRun } from '@/shared/domain/runs/computeRun';
import type { Run } from '@/shared/domain/runs/run';
import { buildRunSchedules } from '@/shared/domain/runs/runSchedules';
import { createEmptyUserData, type UserData } from '@/shared/lib/storage/appData';

export type SampleLoan = Pick<
  LoanDetails,
  'name' | 'type' | 'balance' | 'aprPct' | 'termMonths' | 'dueDay'
> &
  Partial<LoanDetails>;

interface Sample {
  /** The loans get the ids loan-1, loan-2 and so on. */
  loans: SampleLoan[];
  budget: Partial<BudgetSettings>;
  offers?: RefinanceOffer[];
}

export function createSampleData(sample: Sample, time: EditTime): UserData {
  const emptyData = createEmptyUserData('USD');
  const loans = sample.loans.map((loan, index) => {
    const minPayment =
      loan.minPayment ?? calculateLevelPayment(loan.balance, loan.aprPct, loan.termMonths);
    const startDate = getDueDate(toMonthIndex(time.today) - 24, loan.dueDay);
    return createLoan(
      `loan-${index + 1}`,
      { minPayment, currentPayment: minPayment, startDate, promo: null, ...loan },
      time,
    );
  });
  return {
    ...emptyData,
    loans,
    settings: { ...emptyData.settings, ...sample.budget, disclaimerAcceptedAt: time.timestamp },
    scenarios: (sample.offers ?? []).map((offer) => createScenario(offer, loans, time)),
  };
}

export function createSampleRun(
  data: UserData,
  time: EditTime,
  scenario: RefinanceOffer | null = null,
): Run {
  const inputs = planInputsSchema.parse({ ...data, today: time.today, scenario });
  return createDraftRun(
    runTask(computeRun(inputs)),
    { id: 'run-1', createdAt: time.timestamp },
    (warning) => warning.code,
  );
}

/** Locks `run` and logs each of its payments that falls due by `lastDay`. */
export function followRun(data: UserData, run: Run, lastDay: string): UserData {
  const { today } = run.inputsSnapshot;
  const entries = buildRunSchedules(run).flatMap((schedule) =>
    buildScheduleRows([schedule]).map(({ monthIndex, payment, balance }): Entry => {
      const { id: loanId, dueDay } = schedule.loan;
      const date = getDueDate(monthIndex, dueDay);
      return {
        id: `${loanId}-${monthIndex}`,
        loanId,
        kind: 'payment',
        date,
        amount: payment,
        dueDate: date,
        balanceAfter: balance,
      };
    }),
  );
  return {
    ...data,
    settings: { ...data.settings, trackedFrom: today },
    runs: [{ ...run, status: 'locked' }],
    entries: entries.filter((entry) => entry.amount > 0 && entry.date <= lastDay),
  };
}
