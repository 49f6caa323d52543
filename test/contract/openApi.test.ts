import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import {
  OPEN_API_PATH,
  renderOpenApiDocument,
} from '../../scripts/openApi/document';

test('the committed OpenAPI file matches the contract; if not, run npm run generate:openapi', async () => {
  expect(await readFile(OPEN_API_PATH, 'utf8')).toBe(renderOpenApiDocument());
});
