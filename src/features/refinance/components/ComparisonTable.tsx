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
const LABEL_WIDTH = 92;

/** When the columns need the whole width, each label moves above its figures. */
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
  const cellWidth = Math.max(...wordLengths) * CHARACTER_WIDTH * fontScale;
  const labelStyle = [styles.cell, { flexBasis: LABEL_WIDTH * fontScale }];
  const ownCashNote = describeOwnCash(firstPreview, formatter);

  const renderCells = (cells: readonly string[]): ReactNode => (
    <View style={[styles.cells, { flexBasis: (cellWidth + spacing.sm) * cells.length }]}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant="label"
          align="right"
          color={index === 0 ? 'darkGrey' : 'navy'}
          style={[styles.cell, { flexBasis: cellWidth }]}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );

  return (
    <>
      <View style={styles.table}>
        <View style={[styles.row, styles.header]}>
          <View style={labelStyle} />
          {renderCells(columnNames)}
        </View>
        {rows.map(({ label, cells }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}. ${cells.map((cell, index) => `${columnNames[index]}: ${cell}`).join('. ')}`}
            style={styles.row}
          >
            <Caption variant="helper" style={labelStyle}>
              {label}
            </Caption>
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  header: { paddingVertical: spacing.md, borderTopWidth: 0, backgroundColor: colors.tintMid },
  cells: {
    flexGrow: 2,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  cell: { flexGrow: 1 },
});
