import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  actionLabel,
  onAction,
}: Props): ReactNode {
  return (
    <Column gap="sm" style={styles.container}>
      <View style={styles.disc}>
        <Icon size={28} color={colors.navy} />
      </View>
      <Heading align="center">{title}</Heading>
      <AppText color="grey" align="center">
        {message}
      </AppText>
      <View style={styles.action}>
        <Button label={actionLabel} onPress={onAction} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: spacing.lg },
  disc: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tintMid,
  },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.lg },
});
