import type { UseQueryResult } from '@tanstack/react-query';

import type { EntityType, RecordByEntityType } from '@/lib/domain/records';
import { getRecord } from '@/lib/repositories/recordStorage';

import { useLocalQuery } from './useLocalQuery';

export function useRecord<Type extends EntityType>(
  entityType: Type,
  id: string,
): UseQueryResult<RecordByEntityType[Type] | null> {
  return useLocalQuery(['record', entityType, id], (database) => getRecord(database, entityType, id));
}
