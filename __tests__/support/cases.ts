import {
  buildEntry,
  buildInputs,
  buildLoan,
  buildOffer,
  buildRule,
  buildRun,
  buildStoredLoan,
} from './builders';
import { parseNumber } from '../../src/shared/domain/money/parseNumber';
import { previewPlan } from '../../src/shared/domain/plans/computePlan';
import { trackLoan } from '../../src/shared/domain/progress/trackLoan';
import { previewRefinance } from '../../src/shared/domain/refinance/preview';

function listWarningCodes(warnings) {
  return [...new Set(warnings.map((warning) => warning.code))].sort();
}

export function toPlanInputs({ today, loans, settings, scenario }) {
  const loanRules = Object.entries(settings.loanRules ?? {}).map(([loanId, rule]) =>
    buildRule(loanId, rule),
  );
  return buildInputs({
    today,
    loans: loans.map(buildLoan),
    settings: { ...settings, loanRules },
    scenario: scenario ? buildOffer(scenario) : null,
  });
}

export function runPlanCase(input) {
  const inputs = toPlanInputs(input);
  const [firstBlock] = previewPlan(inputs).blocks;
  if (firstBlock) return { blockedBy: firstBlock.code };

  const run = buildRun(inputs);
  return {
    totalPayment: run.totalPayment,
    previousTotal: run.previousTotal,
    totalInterest: run.totalInterest,
    interestAsToday: run.asToday.totalInterest,
    allocations: run.allocations.map(({ loanId, payment, payoffDate, interest }) => ({
      loanId,
      payment,
      payoffDate,
      interest,
    })),
    warnings: listWarningCodes(run.warnings),
  };
}

export function runRefinanceCase({ today, loans, scenario }) {
  const preview = previewRefinance(buildOffer(scenario), loans.map(buildLoan), today);
  const { newPayment, interestBefore, interestAfter, breakEvenMonth, aprWithFeesPct } = preview;
  return {
    newPayment,
    interestBefore,
    interestAfter,
    breakEvenMonth,
    aprWithFeesPct,
    warnings: listWarningCodes(preview.warnings),
  };
}

export function runTrackingCase({ loan, trackedFrom, entries, today }) {
  const storedEntries = entries.map(({ date, amount, statementBalance }) =>
    buildEntry({
      loanId: loan.id,
      date,
      kind: statementBalance === undefined ? 'payment' : 'statement',
      amount: statementBalance ?? amount,
    }),
  );
  const storedLoan = buildStoredLoan(buildLoan(loan), trackedFrom);
  return { balance: trackLoan(storedLoan, storedEntries, trackedFrom, today).current.balance };
}

export function runAmountCase({ locale, kind, text }) {
  return { value: parseNumber(text, kind, locale).value };
}
