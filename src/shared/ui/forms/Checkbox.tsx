import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../components/ListRow';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme';
import type { BoundFieldProps, InputProps } from './FieldFrame';

interface Props extends InputProps<boolean> {
  hint?: string;
}

export function Checkbox({ label, hint, value, onChange }: Props): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        title={label}
        detail={hint}
        leading={
          <View style={[styles.box, value && styles.checkedBox]}>
            {value && <Check size={16} strokeWidth={3} color={colors.white} />}
          </View>
        }
      />
    </Touchable>
  );
}

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, boolean>): ReactNode {
  const { field } = useController({ control, name });
  return <Checkbox label={label} hint={hint} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.white,
  },
  checkedBox: { borderColor: colors.navy, backgroundColor: colors.navy },
});
