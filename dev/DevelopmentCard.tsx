import { readClock } from '@/shared/lib/clock';
import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';
import { goBack } from '@/shared/lib/navigation';
import { replaceUserData } from '@/shared/lib/state/settingsActions';
import { useAppStore } from '@/shared/lib/state/StoreContext';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { FieldFrame } from '@/shared/ui/forms/FieldFrame';
import { SegmentedInput } from '@/shared/ui/forms/SegmentedInput';
import { type ReactNode, useState } from 'react';

import { BILLING_MODES, type LocalBilling } from './localBilling';
import { type LocalRateSource, RATE_MODES } from './localRateSource';
import { createLimitsData, createLongNamesData } from './samples/extremes';
import { createFamilyData, createGraduateData, createSqueezedData } from './samples/households';

interface Props {
  billing: LocalBilling;
  rateSource: LocalRateSource;
}

interface ModeSwitchProps<Mode> {
  label: string;
  modes: readonly Mode[];
  service: { getMode(): Mode; setMode(mode: Mode): void };
}

const SAMPLES = [
  { label: 'Mortgage, car and three cards', createData: createFamilyData },
  { label: 'Eleven student loans', createData: createGraduateData },
  { label: 'Squeezed, with two offers', createData: createSqueezedData },
  { label: 'Long names, nine-digit balances', createData: createLongNamesData },
  { label: '100 loans, 10,000 entries', createData: createLimitsData },
];

function ModeSwitch<Mode extends string>({
  label,
  modes,
  service,
}: ModeSwitchProps<Mode>): ReactNode {
  const [mode, setMode] = useState(service.getMode);
  return (
    <FieldFrame label={label}>
      <SegmentedInput
        label={label}
        value={mode}
        options={modes.map((value) => ({ value, label: value }))}
        onChange={(nextMode) => {
          service.setMode(nextMode);
          setMode(nextMode);
        }}
      />
    </FieldFrame>
  );
}

export function DevelopmentCard({ billing, rateSource }: Props): ReactNode {
  const store = useAppStore();
  const loadAction = useAsyncAction(({ createData }: (typeof SAMPLES)[number]) =>
    replaceUserData(store, createData(readClock())).then(goBack),
  );
  return (
    <Card title="Development">
      <ModeSwitch label="Store mode" modes={BILLING_MODES} service={billing} />
      <ModeSwitch label="Rate source mode" modes={RATE_MODES} service={rateSource} />
      <FieldFrame label="Replace the data with a sample">
        {SAMPLES.map((sample) => (
          <Button
            key={sample.label}
            variant="pill"
            label={sample.label}
            onPress={() => loadAction.start(sample)}
          />
        ))}
      </FieldFrame>
    </Card>
  );
}
