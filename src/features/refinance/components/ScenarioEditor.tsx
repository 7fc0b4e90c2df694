import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { previewScenario } from '@/shared/domain/refinance/preview';
import type { RefinanceOffer } from '@/shared/domain/refinance/scenario';
import { describeVerdict } from '@/shared/lib/i18n/describe/refinance';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { createId } from '@/shared/lib/ids';
import { deleteScenario } from '@/shared/lib/state/scenarioActions';
import { selectPlanInputs } from '@/shared/lib/state/selectors';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { AlertList } from '@/shared/ui/components/AlertList';
import { Caption, Heading } from '@/shared/ui/components/AppText';
import { FormScreen } from '@/shared/ui/forms/FormScreen';
import { FormSummary } from '@/shared/ui/forms/FormSummary';
import { TextField } from '@/shared/ui/forms/TextField';
import { useParsedValues } from '@/shared/ui/forms/useParsedValues';
import { getSavingTone } from '@/shared/ui/theme';

import { createScenarioFormSchema, toScenarioFormValues } from '../scenarioForm';
import { ComparisonTable } from './ComparisonTable';
import { OfferFields } from './OfferFields';
import { ReferenceRate } from './ReferenceRate';

interface Props {
  /** Null to test a new offer. */
  scenario: RefinanceOffer | null;
  onSave(offer: RefinanceOffer): Promise<void>;
}

export function ScenarioEditor({ scenario, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const formatter = useFormatter();
  const { loans, today } = useAppState(selectPlanInputs);
  const defaultName = t('refinance.form.defaultName', {
    number: useAppState((state) => state.scenarios.length) + 1,
  });
  const schema = useMemo(
    () => createScenarioFormSchema(scenario?.id ?? createId(), formatter),
    [scenario, formatter],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: toScenarioFormValues(scenario ?? { name: defaultName }, loans, formatter),
  });
  const offer = useParsedValues(form, schema);
  const preview = useMemo(
    () => offer && previewScenario(offer, loans, today),
    [offer, loans, today],
  );
  const deletion = scenario && {
    label: t('refinance.form.delete'),
    title: t('refinance.form.deleteTitle', { name: scenario.name }),
    message: t('refinance.form.deleteMessage'),
    onDelete: () => deleteScenario(store, scenario.id),
  };

  return (
    <FormScreen
      title={t('refinance.newOffer')}
      form={form}
      saveLabel={t('refinance.form.save')}
      onSave={onSave}
      deletion={deletion}
      summary={
        preview && (
          <FormSummary
            tone={getSavingTone(preview.lifetimeSaving)}
            text={describeVerdict(preview, formatter)}
          />
        )
      }
    >
      <OfferFields form={form} loans={loans} />
      <Heading>{t('refinance.form.preview')}</Heading>
      {preview && <ComparisonTable previews={[preview]} />}
      <Caption>{t(preview ? 'refinance.breakEvenHint' : 'refinance.form.previewHint')}</Caption>
      <AlertList alerts={preview?.warnings ?? []} loans={loans} />
      <TextField control={form.control} name="name" label={t('refinance.form.name')} />
      <ReferenceRate />
    </FormScreen>
  );
}
