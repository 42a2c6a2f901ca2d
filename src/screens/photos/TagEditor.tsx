import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@/lib/domain/limits';
import { deduplicateTags, parseTags } from '@/lib/domain/photoTags';
import type { Photo } from '@/lib/domain/records';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { updateRecord } from '@/lib/repositories/recordWrites';

const SUGGESTED_TAGS = ['Fruit', 'Leaves', 'Vines', 'Flowers', 'Pests', 'Weigh-off'];

interface TagEditorProps {
  photo: Photo;
  /** The tags of the neighbouring photos. */
  knownTags: string[];
  onSaved: () => void;
}

function describeTagError(tags: string[]): string | undefined {
  if (tags.some((tag) => tag.length > MAX_TAG_LENGTH)) return `Keep each tag to ${MAX_TAG_LENGTH} characters.`;
  if (tags.length > MAX_TAG_COUNT) return `A photo takes up to ${MAX_TAG_COUNT} tags. This has ${tags.length}.`;
  return undefined;
}

export function TagEditor({ photo, knownTags, onSaved }: TagEditorProps): ReactElement {
  const database = useDatabase();
  const [checkedTags, setCheckedTags] = useState(photo.tags);
  const [typedText, setTypedText] = useState('');
  const tags = deduplicateTags([...checkedTags, ...parseTags(typedText)]);
  const error = describeTagError(tags);

  const saveAction = useAsyncAction(async () => {
    if (error !== undefined) return;
    await updateRecord(database, 'photo', photo.id, { tags });
    onSaved();
  });

  function toggleTag(tag: string): void {
    playSelectionHaptic();
    setCheckedTags(checkedTags.includes(tag) ? checkedTags.filter((other) => other !== tag) : [...checkedTags, tag]);
  }

  return (
    <View style={styles.editor}>
      <View style={styles.chips}>
        {deduplicateTags([...photo.tags, ...knownTags, ...SUGGESTED_TAGS]).map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            aria-checked={checkedTags.includes(tag)}
            label={tag}
            isSelected={checkedTags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </View>
      <TextField
        label="New tags"
        placeholder="Stem split, hail"
        hint="Separate them with commas."
        value={typedText}
        error={error}
        onChange={setTypedText}
        onSubmitEditing={() => saveAction.runAction()}
      />
      <Button label="Save tags" isPending={saveAction.isPending} onPress={saveAction.runAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 16, paddingTop: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
