import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectCreditBalance } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { Badge } from '@/shared/ui/components/Badge';
import { IconButton } from '@/shared/ui/components/IconButton';
import { Row, SpreadRow } from '@/shared/ui/components/Layout';
import { Logo } from '@/shared/ui/components/Logo';
import { Touchable } from '@/shared/ui/components/Touchable';
import { spacing } from '@/shared/ui/theme';

export function DashboardHeader(): ReactNode {
  const { t } = useTranslation();
  const creditBalance = useAppState(selectCreditBalance);
  return (
    <SpreadRow style={styles.header}>
      <Logo />
      <Row gap="xxs">
        <Touchable onPress={() => router.navigate('/credits')}>
          <Badge tone="info" label={t('credits.count', { count: creditBalance })} />
        </Touchable>
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </Row>
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
});
