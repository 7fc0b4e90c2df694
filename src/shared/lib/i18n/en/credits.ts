export const credits = {
  title: 'Credits',
  count_one: '{{count}} credit',
  count_other: '{{count}} credits',
  balance: 'Your balance',
  explanation:
    'One credit buys a full run, with every method compared. What-ifs, refinance previews, tracking and PDFs are free.',
  localTitle: 'Credits live on this phone',
  local:
    'They are not in a backup and do not move to another phone. Deleting the app deletes unspent credits.',
  packs: 'Packs',
  buy: 'Buy {{title}} for {{price}}',
  waiting: 'Waiting for the store',
  unreachable: 'Store unreachable, try later',
  added_zero: 'No new purchases to add',
  added_one: '{{count}} credit added',
  added_other: '{{count}} credits added',
  restore: 'Restore purchases',
  history: 'History',
  historyEmpty: 'Purchases and runs will be listed here.',
  rows: {
    purchase: 'Purchase',
    restore: 'Restored purchase',
    spend: 'Full run',
    refund: 'Refund for an unfinished run',
  },
} as const;
