import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import { colors, fonts, sizes } from '../theme';
import type { DateInputProps } from './DateInput';
import { inputStyles } from './FieldFrame';

export function DateInput({
  label,
  value,
  latestDay,
  hasError,
  onChange,
}: DateInputProps): ReactNode {
  return (
    <View style={[inputStyles.box, hasError && inputStyles.invalid]}>
      <input
        type="date"
        aria-label={label}
        value={value}
        max={latestDay}
        onChange={(event) => onChange(event.target.value)}
        style={inputStyle}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.touchTarget,
  border: 0,
  font: `16px ${fonts.medium}`,
  color: colors.text,
};
