import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { useServices } from '@/shared/lib/services/ServicesContext';
import { Caption } from '@/shared/ui/components/AppText';

export function ReferenceRate(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { rateSource } = useServices();
  const [rate, setRate] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      rateSource?.getReferenceRate().then(setRate, () => setRate(null));
    }, [rateSource]),
  );
  return (
    <Caption align="center">
      {t('refinance.referenceRate', {
        rate: rate === null ? t('refinance.unavailable') : formatPercent(rate),
      })}
    </Caption>
  );
}
