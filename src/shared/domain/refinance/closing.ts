import { getChosenLoans, type RefinanceOffer } from './scenario';
import { type Day, getDayOfMonth } from '../calendar/calendar';
import { calculateLevelPayment } from '../loans/amortization';
import { isOpenLoan, type LoanSnapshot, type LoanType } from '../loans/loan';
import { sumBalances } from '../loans/totals';
import { subtractMoney } from '../money/money';
import type { PlanInputs } from '../plans/plan';

function inferLoanType(chosenLoans: readonly LoanSnapshot[]): LoanType {
  const [type, ...otherTypes] = new Set(chosenLoans.map((loan) => loan.type));
  return type && type !== 'card' && otherTypes.length === 0 ? type : 'personal';
}

export function createNewLoan(
  offer: RefinanceOffer,
  chosenLoans: readonly LoanSnapshot[],
  today: Day,
): LoanSnapshot {
  const payment = calculateLevelPayment(offer.amount, offer.aprPct, offer.termMonths);
  return {
    id: offer.id,
    revision: 0,
    name: offer.name,
    type: inferLoanType(chosenLoans),
    balance: offer.amount,
    aprPct: offer.aprPct,
    termMonths: offer.termMonths,
    currentPayment: payment,
    minPayment: payment,
    dueDay: getDayOfMonth(today),
    startDate: today,
    promo: null,
  };
}

/** Returns the open loans that the scenario, if any, does not replace. */
export function getKeptLoans({ loans, scenario }: PlanInputs): LoanSnapshot[] {
  return loans.filter((loan) => isOpenLoan(loan) && !scenario?.loanIds.includes(loan.id));
}

/** Returns the open loans that a plan would pay, with the scenario's new loan in place. */
export function applyScenario(inputs: PlanInputs): LoanSnapshot[] {
  const { loans, scenario, today } = inputs;
  const newLoans = scenario
    ? [createNewLoan(scenario, getChosenLoans(scenario, loans), today)]
    : [];
  return [...getKeptLoans(inputs), ...newLoans];
}

/**
 * Takes the debt that `offer.amount` does not cover off the chosen loans, highest APR first, so
 * that the borrower's own cash is on both sides of a comparison.
 */
export function deductOwnCash(
  offer: RefinanceOffer,
  loans: readonly LoanSnapshot[],
): LoanSnapshot[] {
  const chosenLoans = getChosenLoans(offer, loans).sort(
    (left, right) => right.aprPct - left.aprPct,
  );
  let cash = Math.max(0, subtractMoney(sumBalances(chosenLoans), offer.amount));
  const balanceById = new Map<string, number>();
  for (const loan of chosenLoans) {
    const deduction = Math.min(cash, loan.balance);
    balanceById.set(loan.id, subtractMoney(loan.balance, deduction));
    cash = subtractMoney(cash, deduction);
  }
  return loans
    .map((loan) => ({ ...loan, balance: balanceById.get(loan.id) ?? loan.balance }))
    .filter(isOpenLoan);
}
