import type { ReactNode } from 'react';

import type { LoanSnapshot } from '@/shared/domain/loans/loan';
import type { Block, Warning } from '@/shared/domain/plans/warning';
import { describeAlert } from '@/shared/lib/i18n/describe/alerts';
import { useFormatter } from '@/shared/lib/i18n/FormatterContext';

import { Notice, type NoticeAction } from './Notice';
import { PagedItems } from './PagedItems';

interface Props {
  alerts: readonly (Block | Warning)[];
  loans: readonly LoanSnapshot[];
  getActions?(alert: Block | Warning): NoticeAction[];
}

const TONE_BY_SEVERITY = { block: 'error', warn: 'warning', info: 'info' } as const;

export function AlertList({ alerts, loans, getActions }: Props): ReactNode {
  const formatter = useFormatter();
  return (
    <PagedItems
      items={alerts}
      initialCount={6}
      renderItem={(alert) => {
        const { severity, title, message } = describeAlert(alert, loans, formatter);
        return (
          <Notice
            tone={TONE_BY_SEVERITY[severity]}
            title={title}
            message={message}
            actions={getActions?.(alert)}
          />
        );
      }}
    />
  );
}
