export const MAX_LOAN_COUNT = 100;
export const MAX_SCENARIO_COUNT = 50;
export const MAX_ENTRY_COUNT = 10_000;
export const MAX_BACKUP_MEGABYTES = 20;

export const MAX_AMOUNT = 999_999_999_999.99;
export const MAX_APR_PCT = 99.99;
export const MAX_TERM_MONTHS = 480;
export const MAX_PLAN_MONTHS = 600;
export const MAX_NAME_LENGTH = 40;
