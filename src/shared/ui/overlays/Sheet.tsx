import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { FillColumn, Row } from '../components/Layout';
import { Footer } from '../screen/Footer';
import { colors, radii, sizes, spacing } from '../theme';
import { ConfirmDialog, createDiscardQuestion } from './ConfirmDialog';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  submitLabel: string;
  /** Asks before closing. */
  isDirty?: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({
  title,
  submitLabel,
  isDirty = false,
  onSubmit,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = (): void => (isDirty ? setIsConfirming(true) : onClose());

  return (
    <Overlay label={title} onClose={requestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.sheet, { marginTop: insets.top + spacing.xxl }]}>
          <Row style={styles.header}>
            <FillColumn>
              <Heading>{title}</Heading>
            </FillColumn>
            <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <Footer>
            <Button label={submitLabel} onPress={onSubmit} />
          </Footer>
        </View>
      </KeyboardAvoidingView>
      {/* iOS presents a second modal only from inside the first. */}
      {isConfirming && (
        <ConfirmDialog
          {...createDiscardQuestion(t)}
          onAnswer={(isConfirmed) => (isConfirmed ? onClose() : setIsConfirming(false))}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    alignSelf: 'center',
    marginTop: 'auto',
    width: '100%',
    maxWidth: sizes.contentWidth,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.page,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md },
  content: { gap: spacing.lg, padding: spacing.lg },
});
