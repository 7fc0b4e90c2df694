import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function ViewTabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.strip}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.selectedTab]}
        >
          <AppText
            variant="label"
            align="center"
            color={tab.value === value ? 'navy' : 'grey'}
            maxFontSizeMultiplier={1.6}
          >
            {tab.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  tab: { flex: 1, borderBottomWidth: 2, borderBottomColor: colors.hairline },
  selectedTab: { borderBottomColor: colors.navy },
});
