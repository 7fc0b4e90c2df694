export const MAX_LOAN_COUNT = 100;
export const MAX_SCENARIO_COUNT = 50;
export const MAX_ENTRY_COUNT = 10_000;
export const MAX_BACKUP_MEGABYTES = 20;

export const MAX_AMOUNT = 999_999_999_999.99;
export const MAX_APR_PCT = 99.99;
export const MAX_TERM_MONTHS = 480;
export const MAX_PLAN_MONTHS = 600;
export const MAX_NAME_LENGTH = 40;
export const MAX_DUE_DAY = 31;

export function isValidAmount(amount: number): boolean {
  return Number.isFinite(amount) && amount >= 0 && amount <= MAX_AMOUNT;
}

export function isValidApr(aprPct: number): boolean {
  return Number.isFinite(aprPct) && aprPct >= 0 && aprPct <= MAX_APR_PCT;
}

export function isValidTerm(termMonths: number): boolean {
  return Number.isInteger(termMonths) && termMonths >= 1 && termMonths <= MAX_TERM_MONTHS;
}

export function isValidDueDay(dueDay: number): boolean {
  return Number.isInteger(dueDay) && dueDay >= 1 && dueDay <= MAX_DUE_DAY;
}
