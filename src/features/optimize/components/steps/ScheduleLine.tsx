import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCHEDULE_COLUMNS, type ScheduleAmounts } from '@/shared/domain/plans/schedule';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { AppText } from '@/shared/ui/components/AppText';
import { colors, radii, spacing } from '@/shared/ui/theme';

import type { CellWidths } from './useCellWidths';

export interface ScheduleLineData {
  type: 'header' | 'plain' | 'stripe' | 'total';
  label: string;
  /** Null for a header, which shows the column names. */
  amounts: ScheduleAmounts | null;
}

interface Props extends ScheduleLineData {
  widths: CellWidths;
}

const TEXT_COLOR_BY_TYPE = {
  header: 'white',
  plain: 'text',
  stripe: 'text',
  total: 'navy',
} as const;

export function ScheduleLine({ type, label, amounts, widths }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const color = TEXT_COLOR_BY_TYPE[type];
  const cells = SCHEDULE_COLUMNS.map((column) => ({
    name: t(`plan.schedule.${column}`),
    figure: amounts ? formatAmount(amounts[column]) : '',
  }));
  const spokenText = [label, ...cells.map(({ name, figure }) => `${name} ${figure}`)].join(', ');

  return (
    <View accessible role="group" aria-label={spokenText} style={[styles.line, styles[type]]}>
      <AppText variant="label" color={color} style={[styles.text, { width: widths.label }]}>
        {label}
      </AppText>
      <View style={styles.cells}>
        {cells.map(({ name, figure }, index) => (
          <AppText
            key={name}
            variant={color === 'text' ? 'small' : 'label'}
            color={color}
            align="right"
            style={[styles.text, styles.cell, { flexBasis: widths.figures[index] }]}
          >
            {figure || name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: 10 },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  text: { fontSize: 12 },
  header: {
    marginTop: spacing.md,
    borderTopLeftRadius: radii.iconTile,
    borderTopRightRadius: radii.iconTile,
    backgroundColor: colors.navy,
  },
  plain: { backgroundColor: colors.white },
  stripe: { backgroundColor: colors.tintPale },
  total: {
    borderBottomLeftRadius: radii.iconTile,
    borderBottomRightRadius: radii.iconTile,
    backgroundColor: colors.tintStrong,
  },
});
