import { writeFile } from 'node:fs/promises';
import { OPENAPI_PATH, renderOpenApiDocument } from './openApiDocument';

await writeFile(OPENAPI_PATH, await renderOpenApiDocument());
