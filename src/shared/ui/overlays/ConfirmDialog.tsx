import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Heading } from '../components/AppText';
import { Button } from '../components/Button';
import { EqualColumns } from '../components/EqualColumns';
import { Column } from '../components/Layout';
import { colors, radii, shadows, spacing } from '../theme';
import { Overlay } from './Overlay';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function createDiscardQuestion(t: TFunction): Question {
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  };
}

interface Props extends Question {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onClose={() => onAnswer(false)}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Heading>{title}</Heading>
            <AppText color="grey">{message}</AppText>
          </Column>
          <EqualColumns>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </EqualColumns>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    margin: 'auto',
    width: '88%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: radii.panel,
    backgroundColor: colors.white,
    boxShadow: shadows.high,
  },
  content: { gap: spacing.xxl, padding: spacing.xxl },
});
