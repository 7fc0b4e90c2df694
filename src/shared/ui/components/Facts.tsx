import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText, Caption } from './AppText';
import { SpreadRow } from './Layout';

interface Fact {
  label: string;
  value: string;
  note?: string | null;
}

interface FactGridProps {
  facts: readonly Fact[];
  size?: 'label' | 'strong';
  columnCount?: number;
}

/** Label-over-value columns. One that does not fit moves to the next line whole. */
export function FactGrid({
  facts,
  size = 'strong',
  columnCount = facts.length,
}: FactGridProps): ReactNode {
  const minWidth = columnCount > 2 ? '20%' : '45%';
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, note }) => (
        <View key={label} accessible style={[styles.fact, { minWidth }]}>
          <Caption>{label}</Caption>
          <AppText variant={size}>{value}</AppText>
          {note ? <Caption variant="helper">{note}</Caption> : null}
        </View>
      ))}
    </View>
  );
}

export function FactRow({ label, value }: Fact): ReactNode {
  return (
    <SpreadRow accessible>
      <AppText color="darkGrey">{label}</AppText>
      <AppText variant="cardTitle" style={styles.rowValue}>
        {value}
      </AppText>
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  fact: { flexGrow: 1, maxWidth: '100%' },
  rowValue: { marginLeft: 'auto', fontSize: 15 },
});
