import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/navigation/ScreenHeader';

import { BackupPreview } from './BackupPreview';
import { CsvPreview } from './CsvPreview';
import { ImportIntro } from './ImportIntro';
import { ImportedState, UnusableFileState } from './ImportStates';
import { useImportFile, type ChosenFile, type ImportActions } from './useImportFile';

function FileContent({ file, actions }: { file: ChosenFile; actions: ImportActions }): ReactElement {
  const { id, content, result } = file;
  if (result) return <ImportedState summary={result.summary} actions={actions} />;
  if ('errorMessage' in content) return <UnusableFileState message={content.errorMessage} actions={actions} />;
  if ('backup' in content) return <BackupPreview fileId={id} backup={content.backup} actions={actions} />;
  return <CsvPreview text={content.csvText} actions={actions} />;
}

export function ImportScreen(): ReactElement {
  const { file, actions } = useImportFile();
  return (
    <Screen>
      <ScreenHeader title="Import" subtitle={file?.fileName} exitButton="back" />
      {file ? <FileContent key={file.id} file={file} actions={actions} /> : <ImportIntro actions={actions} />}
    </Screen>
  );
}
