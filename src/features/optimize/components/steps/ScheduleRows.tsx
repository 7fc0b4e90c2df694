import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import {
  SCHEDULE_COLUMNS,
  type ScheduleAmounts,
  type ScheduleRow,
  type ScheduleYear,
} from '@/shared/domain/plans/schedule';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { AppText } from '@/shared/ui/components/AppText';
import { type ColorName, colors, fonts, radii, spacing } from '@/shared/ui/theme';

interface Sizing {
  /** The character count of the table's longest figure. */
  figureLength: number;
}

interface LineProps extends Sizing {
  label: string;
  /** Omitted for the header, which shows the column names. */
  amounts?: ScheduleAmounts;
  color: ColorName;
  fontFamily: string;
  style: StyleProp<ViewStyle>;
}

const CHARACTER_WIDTH = 6.9;
const MIN_CELL_LENGTH = 8;
const LABEL_WIDTH = 36;

/** Every line gives its cells the same width, so they stay aligned when they wrap two by two. */
function TableLine({
  label,
  amounts,
  figureLength,
  color,
  fontFamily,
  style,
}: LineProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const cellWidth = Math.max(figureLength, MIN_CELL_LENGTH) * CHARACTER_WIDTH * fontScale;
  const cells = SCHEDULE_COLUMNS.map((column) => ({
    name: t(`plan.schedule.${column}`),
    figure: amounts && formatAmount(amounts[column]),
  }));
  const spokenText = [label, ...cells.map(({ name, figure = '' }) => `${name} ${figure}`)].join(
    ', ',
  );

  return (
    <View accessible role="group" aria-label={spokenText} style={[styles.line, style]}>
      <AppText
        variant="label"
        color={color}
        style={[styles.text, { width: LABEL_WIDTH * fontScale }]}
      >
        {label}
      </AppText>
      <View style={[styles.wrap, styles.cells]}>
        {[cells.slice(0, 2), cells.slice(2)].map((pair, index) => (
          <View key={index} style={[styles.wrap, { flexBasis: cellWidth * 2 }]}>
            {pair.map(({ name, figure }) => (
              <AppText
                key={name}
                variant="label"
                color={color}
                align="right"
                style={[styles.text, styles.cell, { fontFamily, flexBasis: cellWidth - 1 }]}
              >
                {figure ?? name}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

export function YearHeader({ year, figureLength }: Sizing & { year: ScheduleYear }): ReactNode {
  return (
    <TableLine
      label={String(year.year)}
      figureLength={figureLength}
      color="white"
      fontFamily={fonts.bold}
      style={styles.header}
    />
  );
}

export function MonthRow({ row, figureLength }: Sizing & { row: ScheduleRow }): ReactNode {
  const { formatMonthName } = useFormatter();
  return (
    <TableLine
      label={formatMonthName(row.monthIndex, 'short')}
      amounts={row}
      figureLength={figureLength}
      color="text"
      fontFamily={fonts.medium}
      style={row.monthIndex % 2 === 1 && styles.stripe}
    />
  );
}

export function YearTotalRow({ year, figureLength }: Sizing & { year: ScheduleYear }): ReactNode {
  const { t } = useTranslation();
  return (
    <TableLine
      label={t('plan.schedule.total')}
      amounts={year}
      figureLength={figureLength}
      color="navy"
      fontFamily={fonts.bold}
      style={styles.total}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    backgroundColor: colors.white,
  },
  wrap: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cells: { flexBasis: 0 },
  cell: { flexGrow: 1 },
  text: { fontSize: 12 },
  header: {
    marginTop: spacing.md,
    borderTopLeftRadius: radii.iconTile,
    borderTopRightRadius: radii.iconTile,
    backgroundColor: colors.navy,
  },
  stripe: { backgroundColor: colors.tintPale },
  total: {
    borderBottomLeftRadius: radii.iconTile,
    borderBottomRightRadius: radii.iconTile,
    backgroundColor: colors.tintStrong,
  },
});
