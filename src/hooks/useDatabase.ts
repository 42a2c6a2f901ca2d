import { createContext } from 'react';

import type { DatabaseConnection } from '@/lib/db/database';

import { useRequiredContext } from './useRequiredContext';

export const DatabaseContext = createContext<DatabaseConnection | null>(null);

export function useDatabase(): DatabaseConnection {
  return useRequiredContext(DatabaseContext);
}
