import { attempt } from '@stagecue/models';
import { expect, test } from 'vitest';
import {
  DamagedDatabase,
  FIRST_PREFERENCES,
  FIRST_VIEW,
  openStorage,
  setDatabaseAside,
} from '../src';
import { memoryDevice, sha256Of, withSql } from './support/memory-device.js';
import {
  addPlay,
  allContent,
  expectWhole,
  restart,
  start,
} from './support/shows.js';

const NAME = 'stagecue-1.db';
const PAGE_BYTES = 4096;
const first = await start();
await addPlay(first);
const content = await allContent(first);
const { files, databases } = first.device.powerOff();
const sound = databases.get(NAME);
const diskWith = (bytes) => ({ files, databases: bytes && [[NAME, bytes]] });

const hashed = (stored) =>
  new Map([...stored].map(([path, bytes]) => [path, sha256Of(bytes)]));
const rescued = hashed(
  [...files]
    .filter(([path]) => path.startsWith('media/'))
    .map(([path, bytes]) => [path.replace('media/', 'recovery/'), bytes]),
);

async function refusalOf(bytes) {
  const device = memoryDevice(diskWith(bytes));
  const [error] = await attempt(() => openStorage(device));
  const after = device.powerOff();
  expect(hashed(after.files)).toEqual(hashed(files));
  expect(Buffer.compare(after.databases.get(NAME), bytes)).toBe(0);
  return error;
}

test.each([
  ['is not a database', sound.slice().fill(7, 0, 100)],
  ['is cut short', sound.slice(0, 5 * PAGE_BYTES)],
  [
    'has a spoiled page',
    sound.slice().fill(0xff, 3 * PAGE_BYTES, 4 * PAGE_BYTES),
  ],
  ['has lost its version', withSql(sound, 'pragma user_version = 0')],
])(
  'a database that %s is reported and kept, with its media',
  async (_, bytes) => {
    expect(await refusalOf(bytes)).toBeInstanceOf(DamagedDatabase);
  },
);

test('a database from a newer version is refused and untouched', async () => {
  const error = await refusalOf(withSql(sound, 'pragma user_version = 999'));
  expect(error.message).toMatch(/newer version/);
  expect(error).not.toBeInstanceOf(DamagedDatabase);
});

test.each([
  ['absent', undefined],
  ['emptied', new Uint8Array(0)],
])(
  'media whose database is %s is kept on every later start',
  async (_, bytes) => {
    const app = await start(diskWith(bytes));
    expect(app.rescuedFiles).toBe(3);
    const later = await restart(await restart(app));
    expect(later.rescuedFiles).toBe(0);
    expect(hashed(later.device.stored)).toEqual(rescued);
  },
);

test('starting afresh keeps the damaged database and its media', async () => {
  const damaged = sound.slice(0, 5 * PAGE_BYTES);
  const device = memoryDevice(diskWith(damaged));
  await setDatabaseAside(device.files);
  const app = await restart(await start(device.powerOff()));
  expect(await app.shows.list()).toEqual([]);
  const after = app.device.powerOff();
  expect(Buffer.compare(after.databases.get(NAME), damaged)).toBe(0);
  expect([...hashed(after.files)]).toEqual(
    expect.arrayContaining([...rescued]),
  );
});

async function* afterEachSpoiledStart(disk, kind) {
  const { calls } = (await start(disk)).device.state;
  for (const at of calls.keys()) {
    const device = memoryDevice(disk);
    device.inject(kind, at);
    await attempt(() => openStorage(device));
    yield await start(device.powerOff());
  }
}

test.each(['fail', 'kill', 'full'])(
  'a start spoiled at any step (%s) loses nothing',
  async (kind) => {
    for await (const app of afterEachSpoiledStart(diskWith(undefined), kind)) {
      expect(hashed(app.device.stored)).toEqual(rescued);
      app.device.powerOff();
    }
    for await (const app of afterEachSpoiledStart(diskWith(sound), kind)) {
      expect(await allContent(app)).toEqual(content);
      await expectWhole(app);
      app.device.powerOff();
    }
  },
);

test('one spoiled byte in a stored path never costs the file', async () => {
  const media = [...files.keys()].filter((path) => path.startsWith('media/'));
  const text = Buffer.from(sound).toString('latin1');
  const places = [...text.matchAll(/media\/[0-9a-f]{64}/g)];
  expect(places.length).toBeGreaterThan(media.length);
  for (const { index } of places) {
    const device = memoryDevice(
      diskWith(sound.slice().fill(0x7a, index + 60, index + 61)),
    );
    await attempt(() => openStorage(device));
    expect([...device.powerOff().files.keys()]).toEqual(
      expect.arrayContaining(media),
    );
  }
});

test('spoiled preferences do not keep the sets from opening', async () => {
  const app = await start(
    diskWith(
      withSql(
        sound,
        `update sets set view = '{"tab'; replace into preferences values ('openSetId', '"a')`,
      ),
    ),
  );
  const [{ id }] = await app.shows.list();
  expect(await app.preferences.read()).toEqual(FIRST_PREFERENCES);
  expect(await app.preferences.readView(id)).toEqual(FIRST_VIEW);
});

test('a stray file beside the marks of damaged databases does not hide the sets', async () => {
  const stray = ['set-aside/stagecue-1.db.crswap', new Uint8Array(1)];
  const app = await start({ files: [...files, stray], databases });
  expect(await allContent(app)).toEqual(content);
});

test('a failed rollback does not swallow later changes or cost their files', async () => {
  const device = memoryDevice(diskWith(sound));
  const { openSql } = device;
  let failing = [];
  device.openSql = async (name) => {
    const { query } = await openSql(name);
    return {
      async query(sql, parameters) {
        if (sql === failing[0]) throw new Error(`No ${failing.shift()}`);
        return query(sql, parameters);
      },
    };
  };
  const { shows } = await openStorage(device);
  const [{ id }] = await shows.list();
  failing = ['commit', 'rollback'];
  await expect(shows.rename(id, 'Lost')).rejects.toThrow('No commit');
  await shows.remove(id);
  const app = await start(device.powerOff());
  await expectWhole(app);
  expect(await app.shows.list()).toEqual([]);
});
