import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text, type TextProps } from '@/components/ui/Text';
import type { JournalEntry } from '@/lib/domain/records';
import { splitFirstLine } from '@/lib/format/splitFirstLine';
import { RADII } from '@/theme/tokens';

interface EntryTextProps extends Pick<TextProps, 'numberOfLines' | 'selectable'> {
  entry: JournalEntry;
}

/** A note lies on the page. A diagnosis is a card, with its first line as the title. */
export function EntryText({ entry, ...textProps }: EntryTextProps): ReactElement | null {
  if (entry.text === '') return null;
  if (entry.kind === 'note') {
    return (
      <Text variant="button" {...textProps}>
        {entry.text}
      </Text>
    );
  }

  const { title, body } = splitFirstLine(entry.text);
  return (
    <Card style={styles.diagnosis}>
      <Badge icon={Stethoscope} label="Plant doctor" tone="accent" />
      <Text variant="section" {...textProps}>
        {title}
      </Text>
      {body !== '' && (
        <Text color="secondaryText" {...textProps}>
          {body}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  diagnosis: { alignItems: 'flex-start', gap: 4, marginTop: 4, borderRadius: RADII.tile },
});
