import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../components/Layout';
import { colors, sizes, spacing } from '../theme';

interface Props {
  children: ReactNode;
}

interface ScreenListProps<Item> extends FlashListProps<Item> {
  header?: ReactNode;
}

/** The page: one centred column, clear of the status bar. */
export function Screen({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl + insets.bottom,
  };
}

export function ScreenScroll({ children }: Props): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={useContentPadding()}>
      <Column gap="lg">{children}</Column>
    </ScrollView>
  );
}

export function ScreenList<Item>({ header, ...listProps }: ScreenListProps<Item>): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      drawDistance={250}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        header ? (
          <Column gap="lg" style={styles.listHeader}>
            {header}
          </Column>
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentWidth },
  listHeader: { paddingBottom: spacing.md },
});
