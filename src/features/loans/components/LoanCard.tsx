import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getNextDueDate } from '@/shared/domain/calendar/calendar';
import { isOpenLoan, type LoanSnapshot } from '@/shared/domain/loans/loan';
import { findPayoff } from '@/shared/domain/loans/paymentOutlook';
import { describePromo } from '@/shared/lib/i18n/describe/loan';
import { joinDetails } from '@/shared/lib/i18n/formatter';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { selectToday } from '@/shared/lib/state/selectors';
import { useAppState } from '@/shared/lib/state/StoreContext';
import { AppText, Caption } from '@/shared/ui/components/AppText';
import { Badge } from '@/shared/ui/components/Badge';
import { Card } from '@/shared/ui/components/Card';
import { FactGrid } from '@/shared/ui/components/Facts';
import { IconTile } from '@/shared/ui/components/IconTile';
import { SpreadRow, WrapRow } from '@/shared/ui/components/Layout';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Touchable } from '@/shared/ui/components/Touchable';
import { colors, radii, spacing } from '@/shared/ui/theme';

interface Props {
  loan: LoanSnapshot;
  isRefinanced: boolean;
}

const ICON_BY_TYPE = {
  mortgage: House,
  auto: Car,
  student: GraduationCap,
  personal: HandCoins,
  card: CreditCard,
  other: Landmark,
};

export const LoanCard = memo(function LoanCard({ loan, isRefinanced }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatMoney, formatPercent, formatDayWithoutYear } = formatter;
  const today = useAppState(selectToday);
  const isOpen = isOpenLoan(loan);
  const promoText = isOpen && describePromo(loan, today, formatter);
  const neverPaysOff = isOpen && findPayoff(loan, today) === null;
  const nextDueText = t('loan.nextDue', {
    date: formatDayWithoutYear(getNextDueDate(today, loan.dueDay)),
  });

  return (
    <Touchable onPress={() => router.navigate(`/loans/${loan.id}`)} style={styles.item}>
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile icon={ICON_BY_TYPE[loan.type]} />}
          title={loan.name}
          detail={joinDetails([t(`loan.types.${loan.type}`), isOpen && nextDueText])}
          trailing={<ChevronRight size={20} color={colors.grey} />}
        />
        <SpreadRow style={styles.balance}>
          <Caption>{t('loan.balance')}</Caption>
          <AppText variant="figure" color="navy">
            {formatMoney(loan.balance)}
          </AppText>
        </SpreadRow>
        {isOpen && (
          <FactGrid
            size="label"
            facts={[
              { label: t('loan.payment'), value: formatMoney(loan.currentPayment) },
              { label: t('loan.apr'), value: formatPercent(loan.aprPct) },
              { label: t('loan.termLeft'), value: t('common.months', { count: loan.termMonths }) },
            ]}
          />
        )}
        {(!isOpen || promoText || neverPaysOff) && (
          <WrapRow>
            {!isOpen && (
              <Badge tone="success" label={t(isRefinanced ? 'loan.refinanced' : 'loan.paidOff')} />
            )}
            {promoText && <Badge tone="info" label={promoText} />}
            {neverPaysOff && <Badge tone="warning" label={t('loan.neverPaysOff')} />}
          </WrapRow>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
  card: { padding: spacing.md },
  balance: {
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
});
