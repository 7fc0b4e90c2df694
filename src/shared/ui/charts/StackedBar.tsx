import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '@/shared/domain/arrays';

import { colors, radii } from '../theme';

interface Segment {
  amount: number;
  color: string;
}

interface Props {
  segments: readonly Segment[];
  summary: string;
  /** An amount along the bar at which to draw a mark. */
  markAmount?: number;
}

export function StackedBar({ segments, summary, markAmount }: Props): ReactNode {
  const total = sumBy(segments, (segment) => segment.amount);
  const toPercent = (amount: number): `${number}%` => `${(amount / total) * 100}%`;
  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.bar}>
        {segments
          .filter((segment) => segment.amount > 0)
          .map(({ amount, color }, index) => (
            <View key={index} style={{ width: toPercent(amount), backgroundColor: color }} />
          ))}
      </View>
      {markAmount !== undefined && total > 0 && (
        <View style={[styles.mark, { left: toPercent(markAmount) }]} />
      )}
    </View>
  );
}

export function Swatch({ color }: Pick<Segment, 'color'>): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 16,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.hairline,
  },
  mark: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -2,
    backgroundColor: colors.text,
  },
  swatch: { width: 11, height: 11, borderRadius: 6 },
});
