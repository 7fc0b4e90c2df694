import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAnnouncement } from '@/shared/lib/hooks/useAnnouncement';
import { Heading } from '@/shared/ui/components/AppText';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { IconTile } from '@/shared/ui/components/IconTile';
import { SpreadRow } from '@/shared/ui/components/Layout';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Notice } from '@/shared/ui/components/Notice';
import { colors } from '@/shared/ui/theme';

import { useStorefront } from '../useStorefront';

export function Packs(): ReactNode {
  const { t } = useTranslation();
  const { products, isWaiting, isUnreachable, loadProducts, buyProduct, restoreProducts } =
    useStorefront();
  useAnnouncement(isUnreachable ? t('credits.unreachable') : null);
  return (
    <Card>
      <SpreadRow>
        <Heading variant="cardTitle">{t('credits.packs')}</Heading>
        {isWaiting && <ActivityIndicator aria-label={t('credits.waiting')} color={colors.navy} />}
      </SpreadRow>
      {isUnreachable && (
        <Notice
          tone="warning"
          title={t('credits.unreachable')}
          actions={
            products.length === 0 ? [{ label: t('common.tryAgain'), onPress: loadProducts }] : []
          }
        />
      )}
      {products.map(({ productId, title, price }) => (
        <ListRow
          key={productId}
          leading={<IconTile icon={Coins} />}
          title={title}
          trailing={
            <Button
              variant="pill"
              label={price}
              accessibilityLabel={t('credits.buy', { title, price })}
              onPress={() => buyProduct(productId)}
            />
          }
        />
      ))}
      <Button variant="text" label={t('credits.restore')} onPress={restoreProducts} />
    </Card>
  );
}
