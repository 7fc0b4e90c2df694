import type { RunFigures } from '@/shared/domain/figures/runFigures';
import type { Run } from '@/shared/domain/runs/run';

export interface ResultProps {
  run: Run;
  figures: RunFigures;
}
