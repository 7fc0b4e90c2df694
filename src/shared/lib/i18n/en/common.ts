export const common = {
  appName: 'Downslope',
  wordmarkStart: 'Down',
  wordmarkEnd: 'slope',
  tabs: {
    dashboard: 'Dashboard',
    optimize: 'Optimize',
    refinance: 'Refinance',
    progress: 'Progress',
  },
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  less: 'Less',
  more: 'More',
  save: 'Save',
  tryAgain: 'Try again',
  loading: 'Loading',
  showMore: 'Show more ({{count}} left)',
  none: 'None',
  never: 'Never',
  notApplicable: '–',
  noEnd: 'No end',
  optional: 'Optional',
  month: 'Month',
  year: 'Year',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  years_one: '{{count}} year',
  years_other: '{{count}} years',
  loans_one: '{{count}} loan',
  loans_other: '{{count}} loans',
  perMonth: '{{amount}} a month',
  thousands: '{{value}}k',
  millions: '{{value}}M',
  billions: '{{value}}B',
  trillions: '{{value}}T',
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  notFound: {
    header: 'Not found',
    title: 'Nothing here',
    message: 'It may have been deleted, or the link is wrong.',
    action: 'Go to the Dashboard',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your loans, plans and credits are still safe on this phone.',
  },
} as const;

export const disclaimer = {
  title: 'A planning tool, not financial advice',
  short: 'A plan, not financial advice.',
  full: 'Downslope is a planning tool. It does not give financial, legal or tax advice, and it is not an offer of credit. Its figures are estimates made from the numbers you enter; your lender’s rates, fees and rounding may differ. Check with your lender before you change a payment or refinance.',
} as const;

export const welcome = {
  overline: 'Loan payment planner',
  headline: 'See your way down to zero',
  intro:
    'What to pay on each loan, and the month you finish. No account, and nothing leaves this phone.',
  steps: {
    loans: {
      title: 'Enter your loans',
      text: 'Balance, rate and payment, from your latest statements.',
    },
    budget: {
      title: 'Shape a budget',
      text: 'Try caps, rules and refinance offers for free until it fits.',
    },
    plan: {
      title: 'Get your plan',
      text: 'One credit gives the exact split, the steps and a PDF for a lender.',
    },
  },
  accept: 'I understand',
} as const;
