import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Run } from '@/shared/domain/runs/run';
import { Badge } from '@/shared/ui/components/Badge';

const TONE_BY_STATUS = {
  draft: 'info',
  locked: 'success',
  stale: 'warning',
  superseded: 'info',
} as const;

export function RunStatusBadge({ status }: Pick<Run, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`plan.statuses.${status}`)} />;
}
