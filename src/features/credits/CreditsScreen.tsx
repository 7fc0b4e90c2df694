import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getCreditBalance } from '@/shared/domain/credits/ledger';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { Caption, Heading } from '@/shared/ui/components/AppText';
import { HeroPanel } from '@/shared/ui/components/HeroPanel';
import { Notice } from '@/shared/ui/components/Notice';
import { DetailHeader } from '@/shared/ui/screen/Header';
import { Screen, ScreenList } from '@/shared/ui/screen/Screen';

import { LedgerLine } from './components/LedgerLine';
import { Packs } from './components/Packs';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const ledger = useAppState((state) => state.ledger);
  const newestRowsFirst = useMemo(() => [...ledger].reverse(), [ledger]);
  return (
    <Screen>
      <DetailHeader title={t('credits.title')} />
      <ScreenList
        data={newestRowsFirst}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <LedgerLine row={item} />}
        header={
          <>
            <HeroPanel
              label={t('credits.balance')}
              figure={t('credits.count', { count: getCreditBalance(ledger) })}
            >
              <Caption>{t('credits.explanation')}</Caption>
            </HeroPanel>
            <Notice tone="info" title={t('credits.localTitle')} message={t('credits.local')} />
            <Packs />
            <Heading>{t('credits.history')}</Heading>
          </>
        }
        ListEmptyComponent={<Caption>{t('credits.historyEmpty')}</Caption>}
      />
    </Screen>
  );
}
