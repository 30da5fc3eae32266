// Moving on every frame keeps the screen too busy to answer Stop all at once.
const STEP_MS = 125;

const steps = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** Every line, ring and clock steps together, so that one frame draws them all. Gives a function that ends it. */
export function onEveryStep(step: () => void) {
  if (steps.size === 0) {
    timer = setInterval(() => {
      for (const each of steps) each();
    }, STEP_MS);
  }
  steps.add(step);
  step();
  return () => {
    steps.delete(step);
    if (steps.size === 0) clearInterval(timer);
  };
}
