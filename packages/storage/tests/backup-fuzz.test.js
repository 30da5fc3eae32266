import { readFileSync } from 'node:fs';
import { attempt, Refusal } from '@stagecue/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allContent, expectWhole, restore, start } from './support/shows.js';
import { manifestIn, tampered, unzip, zipOf } from './support/zips.js';

const SEED = 1701;
const backup = readFileSync(
  new URL('fixtures/1.0.0/backup.zip', import.meta.url),
);
const entries = await unzip(backup);
const ODD_VALUES = [
  undefined,
  null,
  '',
  ' ',
  '../../a.wav',
  '__proto__',
  'a\u0000b',
  '\ud800',
  'x'.repeat(600),
  -1,
  0,
  0.5,
  1e21,
  true,
  [],
  {},
  [null],
];

/** Whether the backup restored. Either way the device is whole afterwards. */
async function refusesOrRestores(app, bytes, label) {
  const [error, show] = await attempt(() => restore(app, bytes));
  if (error)
    expect.soft(error, `${label}: ${error.message}`).toBeInstanceOf(Refusal);
  expect(await allContent(app), label).toHaveLength(error ? 0 : 1);
  if (show) await app.shows.remove(show.set.id);
  await expectWhole(app);
  return !error;
}

function pathsIn(value, path = []) {
  if (value === null || typeof value !== 'object') return [path];
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return [path, ...keys.flatMap((key) => pathsIn(value[key], [...path, key]))];
}

test('an odd value in a field of the manifest is refused or restored', async () => {
  const app = await start();
  const outcomes = new Set();
  const oddities = fc.tuple(
    fc.constantFrom(...pathsIn(manifestIn(entries)).slice(1)),
    fc.constantFrom(...ODD_VALUES),
  );
  for (const [path, value] of fc.sample(oddities, {
    seed: SEED,
    numRuns: 200,
    unbiased: true,
  })) {
    const bytes = await tampered(backup, (manifest) => {
      const parent = path.slice(0, -1).reduce((at, key) => at[key], manifest);
      parent[path.at(-1)] = value;
    });
    const label = `${path.join('.')} = ${JSON.stringify(value)}`;
    outcomes.add(await refusesOrRestores(app, bytes, label));
  }
  expect(outcomes.size).toBe(2);
});

test.each([
  ['stored', backup],
  ['compressed', await zipOf(entries, 6)],
])(
  'a %s backup with spoiled bytes is refused or restored',
  async (_, original) => {
    const app = await start();
    // The zip's directory is at its end, and gets half of the changes.
    const fromEnd = fc.oneof(fc.nat(500), fc.nat(original.length - 1));
    const spoilings = fc.record({
      changes: fc.array(fc.tuple(fromEnd, fc.nat(255)), {
        minLength: 1,
        maxLength: 3,
      }),
      cut: fc.oneof(
        { arbitrary: fc.constant(0), weight: 9 },
        { arbitrary: fromEnd, weight: 1 },
      ),
    });
    const outcomes = new Set();
    for (const spoiling of fc.sample(spoilings, {
      seed: SEED,
      numRuns: 120,
      unbiased: true,
    })) {
      const bytes = new Uint8Array(original);
      for (const [back, byte] of spoiling.changes)
        bytes[bytes.length - 1 - back] = byte;
      const spoiled = bytes.subarray(0, bytes.length - spoiling.cut);
      outcomes.add(
        await refusesOrRestores(app, spoiled, JSON.stringify(spoiling)),
      );
    }
    expect(outcomes.size).toBe(2);
  },
);
