import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { Card } from '@/shared/ui/components/Card';
import { Disclosure } from '@/shared/ui/components/Disclosure';
import { IconTile } from '@/shared/ui/components/IconTile';
import { ListRow } from '@/shared/ui/components/ListRow';
import { NumberField } from '@/shared/ui/forms/NumberField';

import type { BudgetSectionProps } from '../budgetForm';

export function GuardsSection({ control, inputs }: BudgetSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { errors } = useFormState({ control, name: 'alertThresholdPct' });
  return (
    <>
      <Card>
        <ListRow
          title={t('plan.rules.minimums')}
          detail={t('budget.guards.alwaysOn')}
          trailing={<IconTile icon={ShieldCheck} />}
        />
      </Card>
      <Disclosure
        title={t('budget.guards.title')}
        summary={t('budget.guards.summary', {
          threshold: formatPercent(inputs.settings.alertThresholdPct),
        })}
        hasError={errors.alertThresholdPct !== undefined}
      >
        <NumberField
          control={control}
          name="alertThresholdPct"
          kind="integer"
          suffix="%"
          label={t('budget.guards.threshold')}
          hint={t('budget.guards.thresholdHint')}
        />
      </Disclosure>
    </>
  );
}
