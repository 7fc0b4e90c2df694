import Constants from 'expo-constants';
import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCY_CODES } from '@/shared/domain/money/currencies';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { useServices } from '@/shared/lib/services/ServicesContext';
import { saveSettings } from '@/shared/lib/state/settingsActions';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { Caption } from '@/shared/ui/components/AppText';
import { Card } from '@/shared/ui/components/Card';
import { Divider } from '@/shared/ui/components/Layout';
import { LinkRow } from '@/shared/ui/components/ListRow';
import { FieldFrame } from '@/shared/ui/forms/FieldFrame';
import { SelectInput } from '@/shared/ui/forms/SelectInput';
import { Deferred } from '@/shared/ui/screen/Deferred';
import { DetailHeader } from '@/shared/ui/screen/Header';
import { Screen, ScreenScroll } from '@/shared/ui/screen/Screen';

import { DataCard } from './components/DataCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { SettingsFooter } = useServices();
  const currency = useAppState((state) => state.settings.currency);
  const currencyAction = useAsyncAction((code: string) => saveSettings(store, { currency: code }));

  return (
    <Screen>
      <DetailHeader title={t('settings.title')} />
      <ScreenScroll>
        <Card>
          <FieldFrame label={t('settings.currency')} hint={t('settings.currencyHint')}>
            <SelectInput
              label={t('settings.currency')}
              value={currency}
              options={[...new Set([...CURRENCY_CODES, currency])].map((code) => ({
                value: code,
                label: code,
              }))}
              onChange={currencyAction.start}
            />
          </FieldFrame>
          <Divider />
          <LinkRow
            icon={SlidersHorizontal}
            title={t('budget.title')}
            detail={t('settings.budgetHint')}
            onPress={() => router.navigate('/budget')}
          />
        </Card>
        <DataCard />
        <Card title={t('disclaimer.title')}>
          <Caption>{t('disclaimer.full')}</Caption>
        </Card>
        <Deferred>{SettingsFooter && <SettingsFooter />}</Deferred>
        <Caption align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Caption>
      </ScreenScroll>
    </Screen>
  );
}
