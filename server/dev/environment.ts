import path from 'node:path';
import { parseEnvironment, type Environment } from '../src/environment';
import { addDefaultDatabaseName } from './databases';

/** Parses the environment, with defaults for a local PostgreSQL. DATABASE_URL may leave out the database's name. */
export function parseDevEnvironment(variables: NodeJS.ProcessEnv = process.env): Environment {
  const environment = parseEnvironment({
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432',
    MEDIA_DIRECTORY: path.join(import.meta.dirname, 'media'),
    ...variables,
  });
  return { ...environment, DATABASE_URL: addDefaultDatabaseName(environment.DATABASE_URL, 'overtop_dev') };
}
