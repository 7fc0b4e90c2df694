import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Notice } from '../components/Notice';
import { radii, shadows, sizes, spacing, type Tone } from '../theme';

function renderToast(tone: Tone, message: string | undefined): ReactNode {
  return (
    <View role="alert" style={styles.toast}>
      <Notice tone={tone} title={message} />
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find its text.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && renderToast('success', text1),
  error: ({ text1, isVisible }) => isVisible && renderToast('error', text1),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // Below the header, so that Back stays within reach.
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.touchTarget + spacing.lg} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 480, borderRadius: radii.card, boxShadow: shadows.high },
});
