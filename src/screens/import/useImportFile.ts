import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import {
  MAX_BACKUP_BYTE_COUNT,
  readImportContent,
  TOO_LARGE_MESSAGE,
  UNREADABLE_FILE_MESSAGE,
  type ImportContent,
} from '@/lib/transfer/importFile';
import { selectSeason } from '@/stores/seasonStore';

export interface ImportResult {
  /** "128 measurements" */
  summary: string;
  /** The file's latest season. */
  seasonYear: number | undefined;
}

export interface ChosenFile {
  /** New for each pick, so that nothing carries over from the previous file. */
  id: string;
  fileName: string;
  content: ImportContent;
  /** Null until the grower confirms the preview. */
  result: ImportResult | null;
}

export interface ImportActions {
  pickFile: () => Promise<void>;
  isPicking: boolean;
  finishImport: (result: ImportResult) => void;
}

export function useImportFile(): { file: ChosenFile | null; actions: ImportActions } {
  const { filePicker } = useServices();
  const [file, setFile] = useState<ChosenFile | null>(null);

  const pickAction = useAsyncAction(async () => {
    const pick = await filePicker.pickTextFile(MAX_BACKUP_BYTE_COUNT);
    if (pick.status === 'cancelled') return;
    const content = pick.status === 'tooLarge' ? { errorMessage: TOO_LARGE_MESSAGE } : readImportContent(pick.text);
    setFile({ id: randomUUID(), fileName: pick.fileName, content, result: null });
  }, UNREADABLE_FILE_MESSAGE);

  function finishImport(result: ImportResult): void {
    playSuccessHaptic();
    // Otherwise the Garden would still look empty after the import of a past season.
    if (result.seasonYear !== undefined) selectSeason(result.seasonYear);
    setFile(file && { ...file, result });
  }

  return { file, actions: { pickFile: pickAction.runAction, isPicking: pickAction.isPending, finishImport } };
}
