import path from 'node:path';
import { createDevDependencies } from '../dev/dependencies';
import { parseDevEnvironment } from '../dev/environment';
import packageJson from '../package.json';
import { createApp } from '../src/app';
import { closeDependencies } from '../src/dependencies';
import { createLogger } from '../src/logger';
import { SERVER_DIRECTORY } from '../src/paths';

export const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');

export async function renderOpenApiDocument(): Promise<string> {
  const dependencies = createDevDependencies(parseDevEnvironment(), createLogger('silent'));
  const document = createApp(dependencies).getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Overtop API', version: packageJson.version },
  });
  await closeDependencies(dependencies);
  return `${JSON.stringify(document, null, 2)}\n`;
}
