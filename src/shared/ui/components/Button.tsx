import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'text' | 'danger' | 'pill';
  icon?: LucideIcon;
  isBusy?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  accessibilityLabel,
}: Props): ReactNode {
  const color = variant === 'primary' || variant === 'danger' ? 'white' : 'navy';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && Icon && <Icon size={18} color={colors[color]} />}
      <AppText
        variant={variant === 'pill' || variant === 'text' ? 'label' : 'cardTitle'}
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.navy },
  secondary: { backgroundColor: colors.white, borderWidth: 1.5, borderColor: colors.cyan },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  danger: { backgroundColor: colors.error },
  pill: {
    minHeight: sizes.touchTarget,
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.cyan,
  },
});
