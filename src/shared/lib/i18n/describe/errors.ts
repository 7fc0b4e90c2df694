import {
  MAX_BACKUP_MEGABYTES,
  MAX_ENTRY_COUNT,
  MAX_LOAN_COUNT,
  MAX_SCENARIO_COUNT,
} from '@/shared/domain/limits';

import { AppError, type AppErrorCode } from '../../errors';
import { t } from '../index';

export function describeErrorCode(code: AppErrorCode, detail = ''): string {
  return t(`errors.${code}`, {
    detail,
    maxLoans: MAX_LOAN_COUNT,
    maxScenarios: MAX_SCENARIO_COUNT,
    maxEntries: MAX_ENTRY_COUNT.toLocaleString(),
    maxMegabytes: MAX_BACKUP_MEGABYTES,
  });
}

export function describeError(error: unknown, fallbackMessage: string): string {
  return error instanceof AppError ? describeErrorCode(error.code, error.detail) : fallbackMessage;
}
