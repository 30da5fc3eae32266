// Builds what the browser loads from /pdf/. Metro cannot bundle these workers.
import { cp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const WORKERS = ['paint-worker.ts', 'split-worker.ts'];
const PDFJS_FILES = ['cmaps', 'standard_fonts', 'wasm', 'iccs', 'LICENSE'];

const app = fileURLToPath(new URL('../apps/mobile/', import.meta.url));
const output = join(app, 'public/pdf');
const pdfjs = dirname(createRequire(app).resolve('pdfjs-dist/package.json'));

await rm(output, { recursive: true, force: true });
await build({
  entryPoints: WORKERS.map((name) => join(app, 'src/device/pdf/workers', name)),
  outdir: output,
  bundle: true,
  minify: true,
  format: 'iife',
  target: 'es2022',
  // pdf.js reads this only under Node.
  define: { 'import.meta.url': 'self.location.href' },
});
await Promise.all(
  PDFJS_FILES.map((name) =>
    cp(join(pdfjs, name), join(output, name), { recursive: true }),
  ),
);
