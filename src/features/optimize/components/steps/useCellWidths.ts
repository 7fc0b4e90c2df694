import { useWindowDimensions } from 'react-native';

import { sumBy } from '@/shared/domain/arrays';
import { SCHEDULE_COLUMNS, type ScheduleYear } from '@/shared/domain/plans/schedule';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { sizes, spacing } from '@/shared/ui/theme';

export interface CellWidths {
  label: number;
  /** One for each schedule column. */
  figures: number[];
}

const CHARACTER_WIDTH = 6.7;
const CELL_GAP = 6;
const HEADING_LENGTH = 8;
const LABEL_WIDTH = 34;
const HORIZONTAL_PADDING = 2 * (spacing.lg + spacing.sm);

/** Sizes the schedule's cells for one line, or for two or four when the figures are too wide. */
export function useCellWidths(years: readonly ScheduleYear[]): CellWidths {
  const { formatAmount } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const label = LABEL_WIDTH * fontScale;
  const availableWidth = Math.min(width, sizes.contentWidth) - HORIZONTAL_PADDING - label;
  const neededWidths = SCHEDULE_COLUMNS.map((column) => {
    const largestAmount = Math.max(
      ...years.flatMap((year) => [year[column], year.rows[0]?.[column] ?? 0]),
    );
    return (
      Math.max(HEADING_LENGTH, formatAmount(largestAmount).length) * CHARACTER_WIDTH * fontScale +
      CELL_GAP
    );
  });
  if (sumBy(neededWidths, (neededWidth) => neededWidth) <= availableWidth) {
    return { label, figures: neededWidths };
  }

  const cellsPerLine = Math.max(...neededWidths) * 2 <= availableWidth ? 2 : 1;
  return { label, figures: neededWidths.map(() => availableWidth / (cellsPerLine + 0.5)) };
}
