import { useState } from 'react';

import { requestConfirmation } from '@/components/sheets/requestConfirmation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { EntityType } from '@/lib/domain/records';
import type { SharedContent } from '@/lib/platform/sharing';
import type { CsvExportOptions } from '@/lib/transfer/exportContext';
import { exportBackup, exportCsv, exportCsvArchive } from '@/lib/transfer/exportFiles';
import { fitsSizeLimit, MAX_BACKUP_SIZE_MB } from '@/lib/transfer/importFile';
import { useSettingsStore } from '@/stores/settingsStore';

const EXPORT_FAILURE_MESSAGE =
  'Could not share the file. Your records are safe: check that your phone has free space, then try again.';

export type ExportTarget = EntityType | 'archive' | 'backup';

interface ExportControls {
  shareExport: (target: ExportTarget) => Promise<void>;
  /** The file that is being written or shared. Other requests are ignored meanwhile. */
  pendingTarget: ExportTarget | null;
}

/** Resolves with true, without asking, for a backup that Import can open. */
async function confirmOversizedBackup({ content }: SharedContent): Promise<boolean> {
  if (typeof content !== 'string' || fitsSizeLimit(content, MAX_BACKUP_SIZE_MB)) return true;
  return requestConfirmation({
    title: 'Too large to import again',
    message: `This backup is complete, but Overtop imports up to ${MAX_BACKUP_SIZE_MB} MB. To move your garden to another phone, sign in on both, and sync brings everything over.`,
    confirmLabel: 'Share it anyway',
  });
}

export function useExport(): ExportControls {
  const database = useDatabase();
  const { sharing } = useServices();
  const settings = useSettingsStore();
  const { lengthUnit, weightUnit, formatNumber } = useFormatter();
  const [lastTarget, setLastTarget] = useState<ExportTarget | null>(null);
  const csvOptions: CsvExportOptions = {
    lengthUnit,
    weightUnit,
    formulaId: settings.formulaId,
    decimalSeparator: formatNumber(0.5, 1).includes(',') ? ',' : '.',
  };

  function buildFile(target: ExportTarget): Promise<SharedContent> {
    if (target === 'backup') return exportBackup(database, settings);
    if (target === 'archive') return exportCsvArchive(database, csvOptions);
    return exportCsv(database, target, csvOptions);
  }

  const shareAction = useAsyncAction(async (target: ExportTarget) => {
    setLastTarget(target);
    const file = await buildFile(target);
    if (target !== 'backup' || (await confirmOversizedBackup(file))) await sharing.shareContent(file);
  }, EXPORT_FAILURE_MESSAGE);

  return { shareExport: shareAction.runAction, pendingTarget: shareAction.isPending ? lastTarget : null };
}
