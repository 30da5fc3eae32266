import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { APP_FOLDER } from './run-expo';

// Fixed, because a browser's data belongs to the address.
const PORT = 8081;

createServer(sirv(join(APP_FOLDER, 'dist'), { dev: true })).listen(
  PORT,
  '127.0.0.1',
  () => console.log(`Stage Sound Cue is at http://localhost:${PORT}`),
);
