import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanInputs } from '@/shared/domain/plans/plan';
import { previewScenario } from '@/shared/domain/refinance/preview';
import { describeScenario } from '@/shared/lib/i18n/describe/refinance';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';
import { chooseScenario } from '@/shared/lib/state/scenarioActions';
import { useAppState, useAppStore } from '@/shared/lib/state/StoreContext';
import { FieldFrame } from '@/shared/ui/forms/FieldFrame';
import { SelectInput } from '@/shared/ui/forms/SelectInput';

interface Props {
  inputs: PlanInputs;
}

const NO_SCENARIO = 'none';

export function ScenarioPicker({ inputs: { scenario, loans, today } }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const formatter = useFormatter();
  const scenarios = useAppState((state) => state.scenarios);
  const preview = useMemo(
    () => scenario && previewScenario(scenario, loans, today),
    [scenario, loans, today],
  );
  if (scenarios.length === 0) return null;

  return (
    <FieldFrame
      label={t('optimize.inputs.scenario')}
      hint={preview ? describeScenario(preview, formatter) : undefined}
    >
      <SelectInput
        label={t('optimize.inputs.scenario')}
        value={scenario?.id ?? NO_SCENARIO}
        options={[
          { value: NO_SCENARIO, label: t('optimize.inputs.noScenario') },
          ...scenarios.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={(value) => chooseScenario(store, value === NO_SCENARIO ? null : value)}
      />
    </FieldFrame>
  );
}
