export const alerts = {
  titles: {
    no_loans: 'No loan to plan',
    cap_required: 'A monthly cap is needed',
    field_invalid: 'Something is missing or out of range',
    below_minimum: 'A payment is below the minimum',
    minimums_exceed_budget: 'Minimums exceed budget',
    never_pays_off: 'A loan never pays off',
    near_cap: 'Close to your cap',
    long_term: 'Runs past 40 years',
    past_term: 'Runs past its term',
    balance_grows: 'A balance grows for a while',
    clear_by_missed: 'A clear-by date is missed',
    interest_rises: 'Costs more than paying as today',
    refinance_costs_more: 'The refinance costs more overall',
    likely_typo: 'Check the amount',
    cash_at_closing: 'Cash is due at closing',
    cash_out: 'You borrow more than you owe',
    small_saving: 'Little to save',
    no_reduction: 'The payment cannot go lower',
  },
  no_loans: 'A plan needs at least one loan with a balance.',
  cap_required:
    'Faster payoff shares out a set amount each month. Set the most you can pay across all loans.',
  field_invalid: {
    loan: 'A figure of {{name}} is empty or out of range. Open the loan to correct it.',
    budget:
      'A budget figure is out of range, or a loan’s floor is above its cap. Correct it in Budget & rules.',
    scenario: 'A loan in the chosen refinance is gone. Edit the scenario, or run without it.',
  },
  below_minimum: {
    loan: '{{name}} is paid {{amount}}, under its {{minimum}} minimum. Raise the payment.',
    budget:
      '{{name}} is capped at {{amount}}, under its {{minimum}} minimum. Raise or drop that cap.',
  },
  minimums_exceed_budget:
    'Required payments are {{required}} and the budget is {{budget}}: {{shortfall}} short. A higher cap, a smaller buffer or a refinance can close the gap.',
  never_pays_off:
    '{{name}} still has a balance after 50 years. {{payment}} a month would clear it in {{term}}.',
  near_cap:
    '{{total}} reaches the {{threshold}} alert on your {{cap}} cap: {{required}} is required and {{chosen}} is your choice.',
  nearCapBuffer: 'A buffer of {{buffer}} would clear the alert.',
  nearCapNoBuffer: 'No buffer can clear the alert at this cap; a higher cap or a refinance could.',
  longTerm:
    '{{name}} takes {{paymentCount}} payments, more than {{limitMonths}}. {{payment}} a month would end it in time.',
  balance_grows:
    '{{name}} gets {{payment}} while its interest is {{interest}} a month, so it grows before the plan clears it. Paying at least the interest would stop that.',
  clear_by_missed:
    '{{name}} ends in {{payoffMonth}}, not by {{targetMonth}}. Move the date, or drop the loan cap or lean months that hold it back.',
  interest_rises:
    'Interest and fees come to {{amount}} more than at today’s payments. Paying more each month would narrow that.',
  refinance_costs_more:
    'With fees, it costs {{amount}} more than keeping the loans. A shorter term, lower rate or lower fees would narrow that.',
  likely_typo:
    'The new loan is {{amount}} and the chosen balances are {{balances}}, over ten times apart. A digit may be missing or extra.',
  cash_at_closing:
    'The new loan is smaller than the balances, so you bring {{amount}}, fees included. Raise the amount to bring less.',
  cash_out:
    'You receive {{amount}} in cash and pay interest on it. Lower the amount to borrow only what you owe.',
  small_saving:
    'This plan saves {{amount}}, under 1% of today’s interest. A higher cap or a lower rate would save more.',
  no_reduction:
    'On their present terms, these loans need at least today’s {{amount}}. The Refinance Lab can test a lower rate or longer term.',
} as const;
