import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

// Large styles follow the system's text size only up to this, as the platforms' own titles do.
const MAX_FONT_SIZE = 38;
const FIGURE_VARIANTS: TextVariant[] = ['figure', 'cardTitle', 'strong', 'label'];

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE / typography[variant].fontSize}
      style={[
        styles.base,
        styles[variant],
        FIGURE_VARIANTS.includes(variant) && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

/** Secondary text: hints, details and footnotes. */
export function Caption(props: Props): ReactNode {
  return <AppText variant="small" color="grey" {...props} />;
}

export function Heading(props: Props): ReactNode {
  return <AppText role="heading" variant="sectionTitle" {...props} />;
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
