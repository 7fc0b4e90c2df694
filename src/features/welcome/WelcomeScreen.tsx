import FileText from 'lucide-react-native/icons/file-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readClock } from '@/shared/lib/clock';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { saveSettings } from '@/shared/lib/state/settingsActions';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import { AppText, Heading } from '@/shared/ui/components/AppText';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { IconTile } from '@/shared/ui/components/IconTile';
import { Column } from '@/shared/ui/components/Layout';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Logo } from '@/shared/ui/components/Logo';
import { Notice } from '@/shared/ui/components/Notice';
import { Footer } from '@/shared/ui/screen/Footer';
import { Screen, ScreenScroll } from '@/shared/ui/screen/Screen';

const STEPS = [
  { key: 'loans', icon: Wallet },
  { key: 'budget', icon: SlidersHorizontal },
  { key: 'plan', icon: FileText },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const acceptAction = useAsyncAction(() =>
    saveSettings(store, { disclaimerAcceptedAt: readClock().timestamp }),
  );

  return (
    <Screen>
      <ScreenScroll>
        <Logo />
        <Column gap="sm">
          <AppText variant="overline" color="navy">
            {t('welcome.overline')}
          </AppText>
          <Heading variant="display">{t('welcome.headline')}</Heading>
          <AppText color="grey">{t('welcome.intro')}</AppText>
        </Column>
        <Notice tone="info" title={t('disclaimer.title')} message={t('disclaimer.full')} />
        <Card>
          {STEPS.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`welcome.steps.${key}.title`)}
              detail={t(`welcome.steps.${key}.text`)}
            />
          ))}
        </Card>
      </ScreenScroll>
      <Footer>
        <Button label={t('welcome.accept')} onPress={acceptAction.start} />
      </Footer>
    </Screen>
  );
}
