import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: Props): ReactNode {
  const { fill, border, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: border }]}>
      <AppText variant="label" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});
