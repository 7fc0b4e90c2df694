import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

interface Props {
  children: ReactNode;
  minColumnWidth?: number;
}

/** Shares a row equally, and stacks when the screen is narrow or the text is large. */
export function EqualColumns({ children, minColumnWidth = 130 }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
