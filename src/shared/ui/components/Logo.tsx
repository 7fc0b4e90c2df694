import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { colors } from '../theme';
import { Heading } from './AppText';
import { Row } from './Layout';
import { LOGO_SVG } from '../theme/mark';

export function Logo(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <SvgXml xml={LOGO_SVG} width={28} height={28} />
      <Heading variant="figure" color="navy" maxFontSizeMultiplier={1}>
        {t('common.wordmarkStart')}
        <Text style={{ color: colors.cyan }}>{t('common.wordmarkEnd')}</Text>
      </Heading>
    </Row>
  );
}
