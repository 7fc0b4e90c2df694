import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

interface Props {
  icon: LucideIcon;
}

export function IconTile({ icon: Icon }: Props): ReactNode {
  return (
    <View style={styles.tile}>
      <Icon size={22} strokeWidth={1.8} color={colors.navy} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconTile,
    borderWidth: 1,
    borderColor: colors.tintStrong,
    backgroundColor: colors.tintPale,
  },
});
