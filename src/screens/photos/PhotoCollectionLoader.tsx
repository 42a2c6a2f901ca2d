import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { RecordLoader } from '@/components/layout/RecordLoader';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getPhotoCollection, PHOTO_SCOPE_TYPES, type PhotoCollection } from '@/lib/repositories/photoRepository';
import { useSettingsStore } from '@/stores/settingsStore';

interface PhotoCollectionLoaderProps {
  title: string;
  component: ComponentType<{ collection: PhotoCollection }>;
}

/** Renders `component` with the photos of the record that the route's scopeType and scopeId name. */
export function PhotoCollectionLoader({ title, component: Content }: PhotoCollectionLoaderProps): ReactElement {
  const params = useLocalSearchParams<{ scopeType?: string; scopeId?: string }>();
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  const scope = {
    scopeType: PHOTO_SCOPE_TYPES.find((scopeType) => scopeType === params.scopeType) ?? 'plant',
    scopeId: params.scopeId ?? '',
  };
  const query = useLocalQuery(['photoCollection', scope, formulaId], (database) =>
    getPhotoCollection(database, scope, formulaId),
  );
  return (
    <RecordLoader query={query} title={title} exitButton="back">
      {(collection) => <Content collection={collection} />}
    </RecordLoader>
  );
}
