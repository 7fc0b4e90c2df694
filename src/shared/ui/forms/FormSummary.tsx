import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Caption } from '../components/AppText';
import { type Tone, tones } from '../theme';

interface Props {
  tone: Tone;
  text: string;
  detail?: string | null;
}

// The footer rides on the keyboard, so larger text would leave no room for the form.
const MAX_FONT_SCALE = 1.3;

/** A live result above a form's save button. */
export function FormSummary({ tone, text, detail }: Props): ReactNode {
  return (
    <View aria-live="polite">
      <AppText
        variant="label"
        align="center"
        color={tones[tone].text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </AppText>
      {detail ? (
        <Caption align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </Caption>
      ) : null}
    </View>
  );
}
