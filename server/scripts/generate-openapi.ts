import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/route-table.js';

const json = JSON.stringify(createOpenApiDocument(routes), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${json}\n`);
