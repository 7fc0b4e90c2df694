export type AppErrorCode =
  | 'loanLimit'
  | 'scenarioLimit'
  | 'entryLimit'
  | 'newerData'
  | 'loansChanged'
  | 'noCredits'
  | 'runBlocked'
  | 'runRefunded'
  | 'runRefundPending'
  | 'purchaseNotSaved'
  | 'backupForeign'
  | 'backupTruncated'
  | 'backupOversized'
  | 'backupNewer'
  | 'backupInvalid';

/** A failure with a known cause. `code` selects the user's message, which may quote `detail`. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly detail: string;

  constructor(code: AppErrorCode, detail: string) {
    super(`${code}: ${detail}`);
    this.code = code;
    this.detail = detail;
  }
}
