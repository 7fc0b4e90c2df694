import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  summary: string;
  isInitiallyOpen?: boolean;
  /** Opens the section, so that an error is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  title,
  summary,
  isInitiallyOpen = false,
  hasError = false,
  children,
}: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <ListRow
          title={title}
          detail={summary}
          trailing={<Chevron size={22} color={colors.navy} />}
        />
      </Touchable>
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
