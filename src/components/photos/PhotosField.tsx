import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { Field } from '@/components/forms/Field';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { FieldBinding } from '@/hooks/useForm';
import { useRecord } from '@/hooks/useRecord';
import { MAX_ATTACHED_PHOTO_COUNT } from '@/lib/domain/limits';
import { createAttachments, type PhotoAttachment } from '@/lib/domain/photos';
import type { PickContext } from '@/stores/pickContextStorage';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { FileImage, MissingPhoto, PhotoImage } from './PhotoImage';
import { AddPhotoTile, PhotoTile } from './PhotoTile';
import { usePhotoPicker } from './usePhotoPicker';

const TILE_SIZE = 80;

export const attachmentsSchema = z.array(z.custom<PhotoAttachment>());

interface PhotosFieldProps extends FieldBinding<PhotoAttachment[]> {
  context: Partial<PickContext>;
  maxCount?: number;
  hint?: string;
  /** Without photos, the field is one small button. */
  isCompact?: boolean;
}

function StoredAttachmentImage({ photoId }: { photoId: string }): ReactElement | null {
  const { data: photo } = useRecord('photo', photoId);
  if (photo === undefined) return null;
  return photo ? <PhotoImage photo={photo} /> : <MissingPhoto />;
}

/** Picked photos stay in temporary files until the form passes them to saveWithAttachments. */
export function PhotosField({
  value: attachments,
  onChange,
  context,
  maxCount = MAX_ATTACHED_PHOTO_COUNT,
  isCompact = false,
  ...fieldProps
}: PhotosFieldProps): ReactElement {
  const styles = useStyles();
  const { pickPhotos, isPicking } = usePhotoPicker();

  async function addPhotos(): Promise<void> {
    const photos = await pickPhotos({ maxCount: maxCount - attachments.length, context });
    if (photos.length > 0) onChange([...attachments, ...createAttachments(photos, randomUUID)]);
  }

  if (isCompact && attachments.length === 0) {
    return <Chip label="Add photo" icon={Camera} disabled={isPicking} onPress={addPhotos} style={styles.compact} />;
  }
  return (
    <Field label="Photos" {...fieldProps}>
      <View style={styles.tiles}>
        {attachments.map(({ id, picked }, index) => (
          <PhotoTile key={id} size={TILE_SIZE}>
            {picked ? <FileImage uri={picked.uri} /> : <StoredAttachmentImage photoId={id} />}
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              disabled={isPicking}
              onPress={() => onChange(attachments.filter((attachment) => attachment.id !== id))}
              style={styles.removeTarget}
            >
              <View style={styles.removeMark}>
                <Icon icon={X} size={14} />
              </View>
            </Touchable>
          </PhotoTile>
        ))}
        {attachments.length < maxCount && <AddPhotoTile size={TILE_SIZE} isPending={isPicking} onPress={addPhotos} />}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    compact: { alignSelf: 'center', backgroundColor: 'transparent' },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    removeTarget: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 4 },
    removeMark: { padding: 5, borderRadius: RADII.capsule, backgroundColor: colors.card },
  }),
);
