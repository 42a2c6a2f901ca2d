import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { EntityType } from '@/lib/domain/records';
import type { SharedContent } from '@/lib/platform/sharing';
import type { CsvExportOptions } from '@/lib/transfer/exportContext';
import { exportBackup, exportCsv, exportCsvArchive } from '@/lib/transfer/exportFiles';
import { useSettingsStore } from '@/stores/settingsStore';

const EXPORT_FAILURE_MESSAGE =
  'Could not share the file. Your records are safe: check that your phone has free space, then try again.';

export type ExportTarget = EntityType | 'archive' | 'backup';

interface Export {
  shareExport: (target: ExportTarget) => Promise<void>;
  /** The file that is being written or shared. Other requests are ignored meanwhile. */
  pendingTarget: ExportTarget | null;
}

export function useExport(): Export {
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

  const sharingAction = useAsyncAction(async (target: ExportTarget) => {
    setLastTarget(target);
    await sharing.shareContent(await buildFile(target));
  }, EXPORT_FAILURE_MESSAGE);

  return { shareExport: sharingAction.run, pendingTarget: sharingAction.isPending ? lastTarget : null };
}
