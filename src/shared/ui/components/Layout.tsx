import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing, type SpacingName } from '../theme';

interface Props extends ViewProps {
  gap?: SpacingName;
}

export function Column({ gap = 'md', style, ...viewProps }: Props): ReactNode {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

/** A column that takes the free width of its row. */
export function FillColumn({ gap = 'xxs', ...props }: Props): ReactNode {
  return <Column gap={gap} style={styles.fill} {...props} />;
}

export function Row({ style, ...props }: Props): ReactNode {
  return <Column style={[styles.row, style]} {...props} />;
}

export function WrapRow({ gap = 'sm', style, ...props }: Props): ReactNode {
  return <Column gap={gap} style={[styles.row, styles.wrap, style]} {...props} />;
}

/** Puts its children at opposite ends, and on separate lines when they do not fit. */
export function SpreadRow({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.row, styles.wrap, styles.spread, style]} {...viewProps} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', columnGap: spacing.md, rowGap: spacing.xs },
  divider: { height: 1, backgroundColor: colors.hairline },
});
