import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { RefinanceOffer } from '@/shared/domain/refinance/scenario';
import { describeOfferTerms } from '@/shared/lib/i18n/describe/refinance';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { CheckboxField } from '@/shared/ui/forms/Checkbox';
import { ChecklistField } from '@/shared/ui/forms/ChecklistField';
import { ChoiceField } from '@/shared/ui/forms/ChoiceField';
import { SegmentedInput } from '@/shared/ui/forms/SegmentedInput';
import { TextField } from '@/shared/ui/forms/TextField';
import { Sheet } from '@/shared/ui/overlays/Sheet';

import { PAPER_NAMES } from '../document/paper';
import type { ReportOptions } from '../document/reportData';

export interface ReportChoices extends ReportOptions {
  scenarioIds: string[];
}

interface Props {
  choices: ReportChoices;
  offers: readonly RefinanceOffer[];
  onApply(choices: ReportChoices): void;
  onClose(): void;
}

const MAX_PARTY_LENGTH = 80;

export function OptionsSheet({ choices, offers, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const partySchema = z
    .string()
    .trim()
    .max(MAX_PARTY_LENGTH, t('validation.tooLong', { max: MAX_PARTY_LENGTH }));
  const schema = z.object({
    paper: z.enum(PAPER_NAMES),
    preparedBy: partySchema,
    preparedFor: partySchema,
    hasFullSchedule: z.boolean(),
    hasNeutralLabels: z.boolean(),
    scenarioIds: z.array(z.string()),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: choices,
  });

  return (
    <Sheet
      title={t('report.screen.options')}
      submitLabel={t('common.done')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(onApply)}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="paper"
        input={SegmentedInput}
        label={t('report.screen.paper')}
        options={PAPER_NAMES.map((value) => ({ value, label: t(`report.screen.papers.${value}`) }))}
      />
      <TextField
        control={control}
        name="preparedBy"
        label={t('report.preparedBy')}
        placeholder={t('common.optional')}
      />
      <TextField
        control={control}
        name="preparedFor"
        label={t('report.preparedFor')}
        placeholder={t('common.optional')}
      />
      <CheckboxField
        control={control}
        name="hasFullSchedule"
        label={t('report.screen.fullSchedule')}
      />
      <CheckboxField
        control={control}
        name="hasNeutralLabels"
        label={t('report.screen.neutralLabels')}
        hint={t('report.screen.neutralLabelsHint')}
      />
      {offers.length > 0 && (
        <ChecklistField
          control={control}
          name="scenarioIds"
          label={t('report.screen.scenarios')}
          options={offers.map((offer) => ({
            value: offer.id,
            label: offer.name,
            hint: describeOfferTerms(offer, formatter),
          }))}
        />
      )}
    </Sheet>
  );
}
