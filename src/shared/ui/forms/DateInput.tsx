import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { type Day, toDate, toDay } from '@/shared/domain/calendar/calendar';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';

import type { InputProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { Sheet } from '../overlays/Sheet';

/** `value` is empty until a day is picked. */
export interface DateInputProps extends InputProps<Day> {
  latestDay?: Day;
}

export function DateInput({
  label,
  value,
  latestDay,
  hasError,
  onChange,
}: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const maximumDate = latestDay === undefined ? undefined : toDate(latestDay);

  function openPicker(): void {
    const date = value === '' ? new Date() : toDate(value);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: date,
        maximumDate,
        onValueChange: (_, pickedDate) => onChange(toDay(pickedDate)),
      });
    } else {
      setSheetDate(date);
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value === '' ? '' : formatDay(value)}
        icon={Calendar}
        hasError={hasError}
        onPress={openPicker}
      />
      {sheetDate && (
        <Sheet
          title={label}
          submitLabel={t('common.done')}
          onSubmit={() => {
            onChange(toDay(sheetDate));
            setSheetDate(null);
          }}
          onClose={() => setSheetDate(null)}
        >
          <DateTimePicker
            mode="date"
            display="spinner"
            themeVariant="light"
            value={sheetDate}
            maximumDate={maximumDate}
            onValueChange={(_, pickedDate) => setSheetDate(pickedDate)}
            style={styles.wheel}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
