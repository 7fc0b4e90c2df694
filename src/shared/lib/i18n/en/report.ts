export const report = {
  screen: {
    title: 'Report preview',
    pages: 'Report pages',
    share: 'Share PDF',
    options: 'Options',
    paper: 'Paper size',
    papers: { letter: 'Letter', a4: 'A4' },
    fullSchedule: 'Add the full monthly schedule',
    neutralLabels: 'Hide loan names',
    neutralLabelsHint: 'Prints Loan 1, Loan 2 and so on.',
    scenarios: 'Also show these scenarios',
  },
  title: 'Loan payment plan',
  runDate: 'Run on {{date}}',
  preparedBy: 'Prepared by',
  preparedFor: 'Prepared for',
  pageNumber: 'Page {{page}} of {{pageCount}}',
  footer: 'A planning estimate. This is not financial advice.',
  continued: '{{title}} (continued)',
  neutralLoan: 'Loan {{number}}',
  statusTitle: '{{status}} plan.',
  summary: {
    today: 'Today',
    newPayment: 'New payment',
    otherLoans: '{{count}} other loans, listed in the full split',
    fullSplit: 'Full split by loan',
    noWarnings: 'This plan raised no warnings.',
    moreWarnings_one: '{{count}} more warning follows.',
    moreWarnings_other: '{{count}} more warnings follow.',
    remainingWarnings: 'More warnings',
  },
  loans: {
    title: 'The loans on {{date}}',
    required: 'Required',
    extra: 'Voluntary extra',
    replaced: 'Replaced by the refinance',
    added: 'New loan',
    totalAfterRefinance: 'Total after the refinance',
  },
  highlights: {
    steps: 'Payment steps and payoffs',
    period: 'Period',
    thisPlan: 'This plan',
    byYear: 'Year by year',
  },
  rules: 'The budget, and how the plan keeps it',
  overview: '{{loans}} with {{balance}} to repay. {{strategy}}. {{hint}}',
  refinance: {
    asOf: 'On the balances of {{date}}',
    title: 'Refinance: {{name}}',
    usedTitle: 'Refinance in this plan: {{name}}',
  },
  assumptions: {
    title: 'Assumptions and disclaimer',
    inputs:
      'Balances, rates and minimums are as the borrower entered them; no lender has confirmed them. Amounts are in {{currency}}.',
    interest:
      'Each month a loan gains one twelfth of its APR. Lenders that charge by the day will differ slightly.',
    payments:
      'Every payment is made on its due date and covers principal and interest only, without tax or insurance. Nothing new is borrowed.',
    rates:
      'Rates and minimums stay fixed, except that a promotional rate ends on its date. Deferred interest, late fees and prepayment penalties are not included.',
    baseline:
      '“As today” keeps each loan at its present payment until it ends, with nothing rolled over to the others.',
  },
  appendix: 'Appendix: full monthly schedule',
} as const;
