import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, FillColumn, Row, WrapRow } from './Layout';

export interface NoticeAction {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

interface Props {
  tone: Tone;
  title?: string;
  message?: string;
  actions?: readonly NoticeAction[];
}

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, error: OctagonAlert };

export function ToneIcon({ tone }: Pick<Props, 'tone'>): ReactNode {
  const Icon = ICONS[tone];
  return (
    <View>
      <Icon size={20} color={colors[tones[tone].text]} />
    </View>
  );
}

export function Notice({ tone, title, message, actions = [] }: Props): ReactNode {
  const { fill, border, text } = tones[tone];
  return (
    <Column style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <Row gap="sm" style={styles.content}>
        <ToneIcon tone={tone} />
        <FillColumn>
          {title !== undefined && (
            <AppText variant="strong" color={text} style={styles.title}>
              {title}
            </AppText>
          )}
          {message !== undefined && <AppText variant="small">{message}</AppText>}
        </FillColumn>
      </Row>
      {actions.length > 0 && (
        <WrapRow>
          {actions.map((action, index) => (
            <Button key={index} variant="pill" {...action} />
          ))}
        </WrapRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.card, borderWidth: 1 },
  content: { alignItems: 'flex-start' },
  title: { fontSize: 15, lineHeight: 20 },
});
