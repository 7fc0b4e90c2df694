import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme';
import { inputStyles } from './FieldFrame';

interface Props {
  label: string;
  text: string;
  icon: LucideIcon;
  hasError?: boolean;
  onPress(): void;
}

/** An input box that opens a native picker. */
export function PickerButton({ label, text, icon: Icon, hasError, onPress }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[inputStyles.box, hasError && inputStyles.invalid]}
    >
      <AppText style={inputStyles.text}>{text}</AppText>
      <Icon size={18} color={colors.navy} />
    </Touchable>
  );
}
