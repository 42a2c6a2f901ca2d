import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { usePublishedEntries } from '@/hooks/usePublishedEntries';
import { findPublishedEntry } from '@/lib/domain/leaderboard';
import { joinWithAnd } from '@/lib/format/text';
import type { EntityPlan } from '@/lib/transfer/backupImport';

interface WithdrawalNoticeProps {
  entityPlans: EntityPlan[];
  replacesConflicts: boolean;
}

/** Names the published pumpkins whose result the import changes, because the next sync withdraws their entries. */
export function WithdrawalNotice({ entityPlans, replacesConflicts }: WithdrawalNoticeProps): ReactElement | null {
  const entries = usePublishedEntries();
  const publishedIds = new Set(entries.map(({ pumpkinId }) => pumpkinId));
  const labels = entityPlans
    .flatMap(({ updated, conflicting }) => (replacesConflicts ? [...updated, ...conflicting] : updated))
    .filter((record) => 'actualWeightLb' in record)
    .filter((pumpkin) => publishedIds.has(pumpkin.id) && findPublishedEntry(entries, pumpkin) === null)
    .map(({ label }) => label);
  if (labels.length === 0) return null;

  const message = `${joinWithAnd(labels)} will be withdrawn from the leaderboard, because this backup has another result.`;
  return <Notice tone="warning" message={message} />;
}
