import { z } from 'zod';

import { idSchema, monthSchema } from '../schemas';

const figure = z.number();
const planWide = z.object({ loanId: z.null() });
const perLoan = z.object({ loanId: idSchema });

/** A warning keeps its figures, so that it can be worded again for another currency or label. */
export const warningSchema = z.discriminatedUnion('code', [
  planWide.extend({
    code: z.literal('near_cap'),
    total: figure,
    cap: figure,
    thresholdPct: figure,
    required: figure,
    clearingBuffer: figure.nullable(),
  }),
  perLoan.extend({
    code: z.literal(['long_term', 'past_term']),
    paymentCount: figure,
    limitMonths: figure,
    workingPayment: figure,
  }),
  perLoan.extend({ code: z.literal('balance_grows'), payment: figure, interest: figure }),
  perLoan.extend({
    code: z.literal('clear_by_missed'),
    targetMonth: monthSchema,
    payoffMonth: monthSchema,
  }),
  planWide.extend({
    code: z.literal([
      'interest_rises',
      'refinance_costs_more',
      'cash_at_closing',
      'cash_out',
      'small_saving',
      'no_reduction',
    ]),
    amount: figure,
  }),
  planWide.extend({ code: z.literal('likely_typo'), amount: figure, balances: figure }),
]);
export type Warning = z.infer<typeof warningSchema>;

/** A condition that stops a run before any credit is spent. */
export type Block =
  | { code: 'no_loans' | 'cap_required'; loanId: null }
  | { code: 'field_invalid'; loanId: string | null; source: 'loan' | 'budget' | 'scenario' }
  | {
      code: 'below_minimum';
      loanId: string;
      source: 'loan' | 'budget';
      amount: number;
      minimum: number;
    }
  | { code: 'minimums_exceed_budget'; loanId: null; required: number; budget: number }
  | { code: 'never_pays_off'; loanId: string; workingPayment: number; termMonths: number };

export const SEVERITIES = ['info', 'warn', 'block'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const SEVERITY_BY_CODE: Record<(Block | Warning)['code'], Severity> = {
  no_loans: 'block',
  cap_required: 'block',
  field_invalid: 'block',
  below_minimum: 'block',
  minimums_exceed_budget: 'block',
  never_pays_off: 'block',
  near_cap: 'warn',
  long_term: 'warn',
  past_term: 'warn',
  balance_grows: 'warn',
  clear_by_missed: 'warn',
  interest_rises: 'warn',
  refinance_costs_more: 'warn',
  likely_typo: 'warn',
  cash_at_closing: 'warn',
  cash_out: 'info',
  small_saving: 'info',
  no_reduction: 'info',
};

/** Returns which of the user's inputs causes the alert. */
export function getAlertSource(alert: Block | Warning): 'loan' | 'budget' | 'scenario' {
  if ('source' in alert) return alert.source;
  return ['refinance_costs_more', 'likely_typo', 'cash_at_closing', 'cash_out'].includes(alert.code)
    ? 'scenario'
    : 'budget';
}
