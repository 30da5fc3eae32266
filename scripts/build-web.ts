import { cpSync, readdirSync } from 'node:fs';
import { join, parse, resolve } from 'node:path';
import { APP_FOLDER, runExpo } from './run-expo';

const output = resolve(APP_FOLDER, process.env.DIST_DIR ?? 'dist');

runExpo(['export', '--platform', 'web', '--output-dir', output]);

// A page for every route, so that a reload works on a server with no rewrite rules.
for (const file of readdirSync(join(APP_FOLDER, 'src/app/set'))) {
  if (file.startsWith('_')) continue;
  cpSync(
    join(output, 'index.html'),
    join(output, 'set', parse(file).name, 'index.html'),
  );
}
