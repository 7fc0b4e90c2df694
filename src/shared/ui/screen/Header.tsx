import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/shared/lib/navigation';

import { Heading } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { FillColumn, Row } from '../components/Layout';
import { sizes, spacing } from '../theme';

interface TabHeaderProps {
  title: string;
}

interface DetailHeaderProps {
  title: string;
  exit?: 'back' | 'close';
  action?: ReactNode;
}

export function TabHeader({ title }: TabHeaderProps): ReactNode {
  return (
    <Heading variant="pageTitle" style={styles.tabTitle}>
      {title}
    </Heading>
  );
}

export function DetailHeader({ title, exit = 'back', action }: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.detailHeader}>
      <IconButton
        icon={exit === 'back' ? ArrowLeft : X}
        label={t(`common.${exit}`)}
        onPress={goBack}
      />
      <FillColumn>
        <Heading variant="figure" align="center">
          {title}
        </Heading>
      </FillColumn>
      <View style={styles.actionSlot}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabTitle: {
    flexShrink: 0,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  detailHeader: { padding: spacing.sm, paddingBottom: spacing.xs },
  actionSlot: { width: sizes.touchTarget },
});
