import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDay } from '@/shared/domain/calendar/calendar';
import type { LedgerRow } from '@/shared/domain/credits/ledger';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { AppText } from '@/shared/ui/components/AppText';
import { ListRow } from '@/shared/ui/components/ListRow';
import { colors, spacing } from '@/shared/ui/theme';

interface Props {
  row: LedgerRow;
}

export function LedgerLine({ row: { kind, delta, at } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  return (
    <View accessible style={styles.line}>
      <ListRow
        title={t(`credits.rows.${kind === 'spend' && delta > 0 ? 'refund' : kind}`)}
        detail={formatDay(toDay(new Date(at)))}
        trailing={
          <AppText variant="strong" color="navy">
            {delta > 0 ? `+${delta}` : `−${-delta}`}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
});
