import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';

import { IconArtwork } from '@/components/illustrations/IconArtwork';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import type { ImportActions } from './useImportFile';

export function ImportIntro({ actions }: { actions: ImportActions }): ReactElement {
  return (
    <ScrollBody
      footer={<Button label="Choose a file" icon={FileUp} isPending={actions.isPicking} onPress={actions.pickFile} />}
    >
      <IconArtwork icon={Sheet} />
      <Text role="heading" variant="headline">
        Bring your seasons in
      </Text>
      <Text color="secondaryText">You get a preview before anything is saved.</Text>
      <List>
        <Row icon={Sheet} title="Your own spreadsheet" subtitle="Saved as CSV, with date, CC, SS and ST" />
        <Row icon={Globe} title="PumpkinPal" subtitle="Its export of one pumpkin, or all" />
        <Row icon={ArchiveRestore} title="An Overtop export" subtitle="A JSON backup, or the measurements CSV" />
      </List>
    </ScrollBody>
  );
}
