import { attempt, MB } from '@stagecue/models';

/** Enough to hide the wait for each storage call, few enough to keep Cancel prompt. */
const MOST_FILES_TOGETHER = 8;
const MOST_BYTES_TOGETHER = 16 * MB;

/** Neighbours that may be worked on at once. A large file, or one of unknown size, goes alone. */
export function inSmallGroups<Item>(
  items: readonly Item[],
  bytesOf: (item: Item) => number | null,
): Item[][] {
  const groups: Item[][] = [];
  let groupBytes = 0;
  for (const item of items) {
    const bytes = bytesOf(item) ?? Number.POSITIVE_INFINITY;
    const group = groups.at(-1);
    groupBytes += bytes;
    if (
      group &&
      group.length < MOST_FILES_TOGETHER &&
      groupBytes <= MOST_BYTES_TOGETHER
    ) {
      group.push(item);
      continue;
    }
    groups.push([item]);
    groupBytes = bytes;
  }
  return groups;
}

/** Fails only once all the work has ended, so that clearing up never races with a write. */
export async function together<Item>(
  items: readonly Item[],
  work: (item: Item) => unknown,
) {
  const results = await Promise.all(
    items.map((item) => attempt(() => work(item))),
  );
  for (const [error] of results) if (error) throw error;
}
