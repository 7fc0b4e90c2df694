import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RefinancePreview } from '@/shared/domain/refinance/preview';
import { describeOwnCash, describeRefinanceFacts } from '@/shared/lib/i18n/describe/refinance';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { AppText, Caption } from '@/shared/ui/components/AppText';
import { colors, radii, spacing } from '@/shared/ui/theme';

interface Props {
  /** Previews that share one "keep the loans" baseline. */
  previews: readonly RefinancePreview[];
}

const CHARACTER_WIDTH = 7.6;

/** Each label sits above its figures, which leaves a phone's whole width to the columns. */
export function ComparisonTable({ previews }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [firstPreview] = previews;
  if (!firstPreview) return null;

  const columnNames = [t('refinance.keep'), ...previews.map(({ offer }) => offer.name)];
  const columns = previews.map((preview) => describeRefinanceFacts(preview, formatter));
  const rows = describeRefinanceFacts(firstPreview, formatter).map(({ label, keep }, rowIndex) => ({
    label,
    cells: [keep, ...columns.map((facts) => facts[rowIndex]?.offer ?? '')],
  }));
  const wordLengths = rows
    .flatMap(({ cells }) => cells.join(' ').split(' '))
    .map((word) => word.length);
  const cellStyle = [
    styles.cell,
    { flexBasis: Math.max(...wordLengths) * CHARACTER_WIDTH * fontScale },
  ];
  const ownCashNote = describeOwnCash(firstPreview, formatter);

  const renderCells = (cells: readonly string[]): ReactNode => (
    <View style={styles.cells}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant="label"
          align="right"
          color={index === 0 ? 'darkGrey' : 'navy'}
          style={cellStyle}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );

  return (
    <>
      <View style={styles.table}>
        <View style={[styles.row, styles.header]}>{renderCells(columnNames)}</View>
        {rows.map(({ label, cells }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}. ${cells.map((cell, index) => `${columnNames[index]}: ${cell}`).join('. ')}`}
            style={styles.row}
          >
            <Caption variant="helper">{label}</Caption>
            {renderCells(cells)}
          </View>
        ))}
      </View>
      {ownCashNote !== null && <Caption>{ownCashNote}</Caption>}
    </>
  );
}

const styles = StyleSheet.create({
  table: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
  },
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  header: { paddingVertical: spacing.md, borderTopWidth: 0, backgroundColor: colors.tintMid },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  cell: { flexGrow: 1 },
});
