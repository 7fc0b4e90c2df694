import { toDay } from '@/shared/domain/calendar/calendar';
import type { EditTime } from '@/shared/domain/loans/editLoan';

export function readClock(): EditTime {
  const now = new Date();
  return { today: toDay(now), timestamp: now.toISOString() };
}
