// Serves the dev entry's web export on loopback.
import { createServer } from 'node:http';

import sirv from 'sirv';

import { APP_PORT, EXPORT_DIRECTORY } from './environment';

createServer(sirv(`dev/${EXPORT_DIRECTORY}`)).listen(Number(APP_PORT), '127.0.0.1');
