import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { getRegionCurrency } from '@/shared/domain/money/currencies';
import { i18n } from '@/shared/lib/i18n';
import { createFormatter } from '@/shared/lib/i18n/formatter';
import { FormatterContext } from '@/shared/lib/i18n/FormatterContext';
import { type Services, ServicesContext } from '@/shared/lib/services/ServicesContext';
import { createAppStore } from '@/shared/lib/state/store';
import { StoreContext } from '@/shared/lib/state/StoreContext';
import { ConfirmProvider } from '@/shared/ui/overlays/ConfirmProvider';
import { ToastHost } from '@/shared/ui/overlays/ToastHost';

import { LaunchGate } from './LaunchGate';

interface Props {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: Props): ReactNode {
  const [{ languageTag, currencyCode, regionCode }] = useLocales();
  const [store] = useState(() =>
    createAppStore(AsyncStorage, currencyCode ?? getRegionCurrency(regionCode)),
  );
  const currency = useStore(store, (state) => state.settings.currency);
  const formatter = useMemo(() => createFormatter(languageTag, currency), [languageTag, currency]);

  return (
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <StoreContext value={store}>
          <FormatterContext value={formatter}>
            <GestureHandlerRootView role="main" style={styles.root}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <StatusBar style="dark" />
                  <LaunchGate>
                    <ConfirmProvider>{children}</ConfirmProvider>
                    <ToastHost />
                  </LaunchGate>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </FormatterContext>
        </StoreContext>
      </ServicesContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
