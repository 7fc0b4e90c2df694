import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Sheet } from '../overlays/Sheet';
import { colors, sizes } from '../theme';
import { type ChoiceProps, inputStyles } from './FieldFrame';
import { PickerButton } from './PickerButton';

// The iOS picker is a 216 pt wheel, so it goes in a sheet. Android's opens its own dropdown.
const IS_WHEEL = Platform.OS === 'ios';

export function SelectInput<Value extends string>({
  label,
  value,
  options,
  hasError,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={styles.wheelItem}
      style={!IS_WHEEL && [inputStyles.text, styles.dropdown]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} color={colors.text} />
      ))}
    </Picker>
  );

  if (!IS_WHEEL) {
    return <View style={[inputStyles.box, hasError && inputStyles.invalid]}>{picker}</View>;
  }
  return (
    <>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label ?? ''}
        icon={ChevronDown}
        hasError={hasError}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={label}
          submitLabel={t('common.done')}
          onSubmit={closeSheet}
          onClose={closeSheet}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dropdown: { minHeight: sizes.input - 2, borderWidth: 0, backgroundColor: colors.white },
  wheelItem: { color: colors.text },
});
