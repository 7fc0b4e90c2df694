import { Tabs } from 'expo-router/js-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, typography } from '@/shared/ui/theme';

const TABS = [
  { route: 'index', titleKey: 'dashboard', Icon: LayoutDashboard },
  { route: 'optimize', titleKey: 'optimize', Icon: Target },
  { route: 'refinance', titleKey: 'refinance', Icon: ArrowLeftRight },
  { route: 'progress', titleKey: 'progress', Icon: TrendingDown },
] as const;

const TAB_BAR_HEIGHT = 68;

export default function TabLayout(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        popToTopOnBlur: true,
        tabBarActiveTintColor: colors.navy,
        tabBarInactiveTintColor: colors.grey,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ route, titleKey, Icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${titleKey}`),
            tabBarIcon: ({ color, focused }) => (
              <Icon size={24} color={color} strokeWidth={focused ? 2.4 : 1.8} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 6, borderTopColor: colors.outline, backgroundColor: colors.white },
  label: { ...typography.overline, letterSpacing: 0.2 },
});
