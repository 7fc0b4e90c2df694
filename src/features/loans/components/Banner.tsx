import { LinearGradient } from 'expo-linear-gradient';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/ui/components/AppText';
import { FillColumn, Row } from '@/shared/ui/components/Layout';
import { Touchable } from '@/shared/ui/components/Touchable';
import { colors, radii, spacing } from '@/shared/ui/theme';

interface Props {
  overline: string;
  title: string;
  text: string;
  gradient?: keyof typeof GRADIENTS;
  onPress(): void;
}

const GRADIENTS = {
  navy: [colors.navyDark, colors.cyan],
  amber: [colors.warningDark, colors.warning],
} as const;

export function Banner({ overline, title, text, gradient = 'navy', onPress }: Props): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <LinearGradient
        colors={GRADIENTS[gradient]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.banner}
      >
        <Row>
          <FillColumn>
            <AppText variant="overline" color="white">
              {overline}
            </AppText>
            <AppText variant="figure" color="white">
              {title}
            </AppText>
            <AppText variant="small" color="white">
              {text}
            </AppText>
          </FillColumn>
          <ArrowRight size={22} color={colors.white} />
        </Row>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.panel },
});
