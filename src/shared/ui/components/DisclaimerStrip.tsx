import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { SpreadRow } from './Layout';
import { Touchable } from './Touchable';

export function DisclaimerStrip(): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.strip}
    >
      <SpreadRow>
        <AppText variant="small" color="darkGrey">
          {t('disclaimer.short')}
        </AppText>
        <AppText variant="label" color="navy">
          {t(isExpanded ? 'common.less' : 'common.more')}
        </AppText>
      </SpreadRow>
      {isExpanded && (
        <AppText variant="small" color="darkGrey">
          {t('disclaimer.full')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    borderLeftWidth: 4,
    borderLeftColor: colors.sky,
    backgroundColor: colors.tintPale,
  },
});
