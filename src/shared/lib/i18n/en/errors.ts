export const errors = {
  loadFailed: 'Could not load data',
  saveFailed:
    'Could not save, so nothing changed. Check that the phone has free space and try again.',
  shareFailed: 'Could not make the file. Nothing changed.',
  readFailed: 'Could not restore that file. Nothing changed.',
  pdfFailed: 'Could not make the PDF. Your plan is safe; try again.',
  exportsNotDeleted: 'Your data is erased, but some exported files remain until the next launch.',
  loanLimit: 'Downslope holds up to {{maxLoans}} loans. Delete one to make room.',
  scenarioLimit: 'Downslope holds up to {{maxScenarios}} scenarios. Delete one to make room.',
  entryLimit: 'Downslope holds up to {{maxEntries}} entries. Delete a paid-off loan to make room.',
  newerData:
    'This data was saved by a newer Downslope and is left as it is. Update the app to use it.',
  loansChanged: 'Your loans changed after this run, so it cannot be locked. Run it again.',
  noCredits: 'A full run needs 1 credit.',
  runBlocked: 'The run is blocked. No credit was used.',
  runRefunded: 'The run could not be finished. Your credit has been returned.',
  runRefundPending: 'The run could not be saved. Your credit returns when you next open Downslope.',
  purchaseNotSaved:
    'Your purchase could not be saved. Free some space, then tap Restore purchases.',
  backupForeign: 'That file is not a Downslope backup.',
  backupTruncated: 'That backup is cut off or damaged. Copy the file again.',
  backupOversized: 'A backup can be at most {{maxMegabytes}} MB, and this one is larger.',
  backupNewer: 'That backup is from a newer Downslope. Update the app first.',
  backupInvalid: 'That backup has a missing or invalid value at {{detail}}.',
} as const;

export const validation = {
  required: 'Fill this in.',
  negative: 'This cannot be negative.',
  notANumber: 'This does not read as a number. Use digits and one decimal mark.',
  moneyDecimals: 'Money has at most two decimals. If you meant thousands, leave the mark out.',
  rateDecimals: 'A rate has at most three decimals.',
  notAnInteger: 'Use a whole number.',
  range: 'Enter {{min}} to {{max}}.',
  positive: 'Enter more than 0.',
  tooLarge: 'Enter less than one trillion.',
  tooLong: 'Use at most {{max}} characters.',
  date: 'Pick a date.',
  futureDate: 'The date cannot be in the future.',
  pastMonth: 'Pick {{month}} or later.',
} as const;
