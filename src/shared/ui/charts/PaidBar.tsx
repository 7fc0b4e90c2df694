import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useFormatter } from '@/shared/lib/i18n/FormatterContext';

import { Caption } from '../components/AppText';
import { Column, SpreadRow } from '../components/Layout';
import { colors } from '../theme';

interface Props {
  /** From 0 to 1. */
  paidShare: number;
  detail: string;
}

export function PaidBar({ paidShare, detail }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  // Only a cleared balance may read 100%.
  const percent = paidShare < 1 ? Math.min(99.9, Math.round(paidShare * 1000) / 10) : 100;
  return (
    <Column gap="xs">
      <SpreadRow>
        <Caption>{t('progress.percentPaid', { percent: formatPercent(percent) })}</Caption>
        <Caption>{detail}</Caption>
      </SpreadRow>
      <View aria-hidden>
        <Bar
          progress={paidShare}
          animated={false}
          width={null}
          height={8}
          borderWidth={0}
          color={colors.teal}
          unfilledColor={colors.hairline}
        />
      </View>
    </Column>
  );
}
