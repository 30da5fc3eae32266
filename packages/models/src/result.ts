type Result<T> = readonly [Error, null] | readonly [null, T];

/** A failure whose message is written for the operator and shown as it is. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** The operator pressed Cancel, so there is nothing to report. */
export class Cancelled extends Error {
  override name = 'Cancelled';
}

const toError = (thrown: unknown) =>
  thrown instanceof Error ? thrown : new Error(String(thrown));

export async function attempt<T>(
  work: () => Promise<T> | T,
): Promise<Result<T>> {
  try {
    return [null, await work()];
  } catch (thrown) {
    return [toError(thrown), null];
  }
}

export function attemptSync<T>(work: () => T): Result<T> {
  try {
    return [null, work()];
  } catch (thrown) {
    return [toError(thrown), null];
  }
}

/** Runs `cleanUp` only when `work` fails, and keeps the first error. */
export async function onFailure<T>(
  work: () => Promise<T>,
  cleanUp: () => unknown,
): Promise<T> {
  const [error, value] = await attempt(work);
  if (!error) return value;
  await attempt(cleanUp);
  throw error;
}
