import { type ReactNode, useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { type InputModeOptions, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../components/AppText';
import { colors, sizes } from '../theme';
import { type BoundFieldProps, FieldFrame, inputStyles } from './FieldFrame';

export interface TextFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  /** Fields whose errors depend on this one, and are revalidated with it. */
  deps?: Path<Values>[];
  placeholder?: string;
  prefix?: string;
  suffix?: string;
  inputMode?: InputModeOptions;
  /** Called when the user types, but not when the form sets the value. */
  onEdit?(): void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  deps,
  placeholder,
  prefix,
  suffix,
  inputMode,
  onEdit,
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps } });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          fieldState.invalid && inputStyles.invalid,
        ]}
      >
        {prefix !== undefined && (
          <AppText color="grey" style={styles.affix}>
            {prefix}
          </AppText>
        )}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          inputMode={inputMode}
          autoCorrect={false}
          autoComplete="off"
          placeholder={placeholder}
          placeholderTextColor={colors.grey}
          onChangeText={(text) => {
            onChange(text);
            onEdit?.();
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[inputStyles.text, styles.input]}
        />
        {suffix !== undefined && (
          <AppText color="grey" style={styles.affix}>
            {suffix}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box around the input draws the focus ring.
  input: { minHeight: sizes.input - 2, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  affix: { flexShrink: 0 },
});
