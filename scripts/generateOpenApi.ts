import { writeFile } from 'node:fs/promises';

import { format } from 'prettier';

import { createOpenApiDocument } from '@haulfinch/server';

const OUTPUT_FILE = new URL('../docs/openapi.json', import.meta.url);

const json = JSON.stringify(await createOpenApiDocument());
await writeFile(OUTPUT_FILE, await format(json, { parser: 'json' }));
