import type { RateSource } from '@/shared/lib/services/rateSource';

export const RATE_MODES = ['none', 'fixed', 'error'] as const;
type RateMode = (typeof RATE_MODES)[number];

export interface LocalRateSource extends RateSource {
  getMode(): RateMode;
  setMode(mode: RateMode): void;
}

const FIXED_RATE_PCT = 6.25;

export function createLocalRateSource(): LocalRateSource {
  let mode: RateMode = 'none';
  return {
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    async getReferenceRate() {
      if (mode === 'error') throw new Error('Local rate source is in mode "error"');
      return mode === 'fixed' ? FIXED_RATE_PCT : null;
    },
  };
}
