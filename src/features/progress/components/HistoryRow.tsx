import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fromCents } from '@/shared/domain/money/money';
import type { HistoryLine } from '@/shared/domain/progress/trackLoan';
import { joinDetails } from '@/shared/lib/i18n/formatter';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { AppText, Caption } from '@/shared/ui/components/AppText';
import { FillColumn, Row, SpreadRow } from '@/shared/ui/components/Layout';
import { Touchable } from '@/shared/ui/components/Touchable';
import { colors, spacing } from '@/shared/ui/theme';

interface Props {
  line: HistoryLine;
  loanName: string;
}

const SIGN_BY_KIND = { payment: '−', refinance: '−', interest: '+', statement: '' };
const ICON_SIZE = 16;

export function HistoryRow({ line, loanName }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatter();
  const isEditable = line.entryId !== null;
  const content = (
    <Row accessible={!isEditable} style={styles.row}>
      <FillColumn>
        <SpreadRow>
          <AppText variant="cardTitle">{loanName}</AppText>
          <AppText variant="cardTitle" color={isEditable ? 'navy' : 'grey'}>
            {SIGN_BY_KIND[line.kind] + formatMoney(fromCents(line.amountCents))}
          </AppText>
        </SpreadRow>
        <SpreadRow>
          <Caption>
            {joinDetails([t(`progress.history.kinds.${line.kind}`), formatDay(line.date)])}
          </Caption>
          <Caption>
            {t('progress.history.balanceAfter', {
              amount: formatMoney(fromCents(line.balanceCents)),
            })}
          </Caption>
        </SpreadRow>
      </FillColumn>
      <View style={styles.iconSlot}>
        {isEditable && <Pencil size={ICON_SIZE} color={colors.grey} />}
      </View>
    </Row>
  );
  return isEditable ? (
    <Touchable onPress={() => router.navigate(`/entries/${line.entryId}`)}>{content}</Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  iconSlot: { width: ICON_SIZE },
});
