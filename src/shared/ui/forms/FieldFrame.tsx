import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/shared/lib/hooks/useAnnouncement';

import { AppText, Caption } from '../components/AppText';
import { Column } from '../components/Layout';
import { colors, fonts, radii, sizes, spacing } from '../theme';

export interface BoundFieldProps<Values extends FieldValues, Value = string> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

/** The props of an unbound input. */
export interface InputProps<Value> {
  label: string;
  value: Value;
  hasError?: boolean;
  onChange(value: NoInfer<Value>): void;
}

export interface ChoiceProps<Value> extends InputProps<Value> {
  options: readonly { value: Value; label: string }[];
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="label" color="error">
          {error}
        </AppText>
      )}
      {hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.cyan, boxShadow: `0px 0px 0px 1px ${colors.cyan}` },
  invalid: { borderColor: colors.error, boxShadow: `0px 0px 0px 1px ${colors.error}` },
  text: { flex: 1, minWidth: 0, fontFamily: fonts.medium, fontSize: 16, color: colors.text },
});
