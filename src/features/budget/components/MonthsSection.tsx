import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Button } from '@/shared/ui/components/Button';
import { Disclosure } from '@/shared/ui/components/Disclosure';
import { IconButton } from '@/shared/ui/components/IconButton';
import { WrapRow } from '@/shared/ui/components/Layout';
import { ListRow } from '@/shared/ui/components/ListRow';

import type { BudgetSectionProps } from '../budgetForm';
import { ExtraSheet } from './ExtraSheet';
import { LeanMonthSheet } from './LeanMonthSheet';

export function MonthsSection({ control, inputs }: BudgetSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const { value: extras, onChange: setExtras } = useController({ control, name: 'extras' }).field;
  const { value: leanMonths, onChange: setLeanMonths } = useController({
    control,
    name: 'leanMonths',
  }).field;
  const [openSheet, setOpenSheet] = useState<'extra' | 'lean' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const rows = [
    ...extras.map((extra) => ({
      month: extra.month,
      label: t('plan.rules.one_off', {
        amount: formatMoney(extra.amount),
        month: formatMonth(extra.month),
      }),
      onRemove: () => setExtras(extras.filter((other) => other !== extra)),
    })),
    ...leanMonths.map((month) => ({
      month,
      label: t('plan.rules.lean', { month: formatMonth(month) }),
      onRemove: () => setLeanMonths(leanMonths.filter((other) => other !== month)),
    })),
  ].sort((left, right) => left.month.localeCompare(right.month));

  return (
    <Disclosure
      title={t('budget.months.title')}
      summary={t('budget.months.summary', { count: rows.length })}
    >
      {rows.map(({ label, onRemove }, index) => (
        <ListRow
          key={index}
          title={label}
          trailing={
            <IconButton icon={X} label={t('budget.months.remove', { label })} onPress={onRemove} />
          }
        />
      ))}
      <WrapRow>
        <Button
          variant="pill"
          icon={Plus}
          label={t('budget.months.addExtra')}
          onPress={() => setOpenSheet('extra')}
        />
        <Button
          variant="pill"
          icon={Plus}
          label={t('budget.months.addLean')}
          onPress={() => setOpenSheet('lean')}
        />
      </WrapRow>
      {openSheet === 'extra' && (
        <ExtraSheet
          inputs={inputs}
          onAdd={(extra) => setExtras([...extras, extra])}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'lean' && (
        <LeanMonthSheet
          inputs={inputs}
          onAdd={(month) => setLeanMonths([...leanMonths, month])}
          onClose={closeSheet}
        />
      )}
    </Disclosure>
  );
}
