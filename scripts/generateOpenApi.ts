import { writeFile } from 'node:fs/promises';
import { OPEN_API_PATH, renderOpenApiDocument } from './openApi/document';

await writeFile(OPEN_API_PATH, renderOpenApiDocument());
