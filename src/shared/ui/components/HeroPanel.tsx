import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { Column, SpreadRow } from './Layout';

interface Props {
  label: string;
  figure: string;
  notes?: readonly (string | null)[];
  badge?: ReactNode;
  children: ReactNode;
}

// A longer figure would break mid-number on a 320-wide screen.
const MAX_HERO_LENGTH = 12;

/** The answer of a screen: one large figure on a tint, over its supporting facts. */
export function HeroPanel({ label, figure, notes = [], badge, children }: Props): ReactNode {
  return (
    <View style={styles.panel}>
      <Column gap="xs" style={styles.top}>
        <SpreadRow>
          <AppText variant="label" color="darkGrey">
            {label}
          </AppText>
          {badge}
        </SpreadRow>
        <AppText
          variant={figure.length > MAX_HERO_LENGTH ? 'pageTitle' : 'hero'}
          color="navy"
          maxFontSizeMultiplier={1}
        >
          {figure}
        </AppText>
        {notes.filter(Boolean).map((note) => (
          <AppText key={note} variant="small" color="navy">
            {note}
          </AppText>
        ))}
      </Column>
      <Column style={styles.body}>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.panel, backgroundColor: colors.white, boxShadow: shadows.low },
  top: {
    padding: spacing.lg,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.tintMid,
  },
  body: { padding: spacing.lg },
});
