import { readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { ROOT } from './launch.js';
import { fileOf } from './operator.js';

const folder = process.env.CORPUS_DIR && resolve(ROOT, process.env.CORPUS_DIR);

/** The entries of the manifest in CORPUS_DIR; undefined without one. */
export const CORPUS = folder
  ? JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8'))
  : undefined;

export const corpusFile = (path, name = basename(path)) =>
  fileOf(name, readFileSync(join(folder, path)));
