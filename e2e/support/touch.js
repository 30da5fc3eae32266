// Gestures that take several steps, sent as the browser's own input events.
const GLIDE_STEPS = 6;

export const shifted = ({ x, y }, across, down) => ({
  x: x + across,
  y: y + down,
});

const pathOf = (from, to) =>
  Array.from({ length: GLIDE_STEPS }, (_, step) =>
    shifted(
      from,
      ((to.x - from.x) * (step + 1)) / GLIDE_STEPS,
      ((to.y - from.y) * (step + 1)) / GLIDE_STEPS,
    ),
  );

/** Fingers that go down, move and lift one by one, each known by its number. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const held = new Map();
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const put =
    (type) =>
    (point, id = 0) => {
      held.set(id, { ...point, id });
      return send(type, [...held.values()]);
    };
  return {
    down: put('touchStart'),
    move: put('touchMove'),
    up(id = 0) {
      const lifted = held.get(id);
      held.delete(id);
      return send('touchEnd', held.size > 0 ? [lifted] : []);
    },
  };
}

async function mouseOn(page) {
  const session = await page.context().newCDPSession(page);
  let at;
  function send(type, point, buttons) {
    at = point;
    return session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      button: 'left',
      buttons,
      clickCount: 1,
    });
  }
  return {
    down: (point) => send('mousePressed', point, 1),
    move: (point) => send('mouseMoved', point, 1),
    up: () => send('mouseReleased', at, 0),
  };
}

/** One finger where the browser has touch, else the mouse. */
export async function handOn(page) {
  const touch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const { down, move, up } = await (touch ? fingersOn : mouseOn)(page);
  async function glide(from, to) {
    for (const point of pathOf(from, to)) await move(point);
  }
  // The first move is sent with the press, so that a slow machine cannot turn it into a hold.
  async function pull(from, to) {
    const [first, ...rest] = pathOf(from, to);
    await Promise.all([down(from), move(first)]);
    for (const point of rest) await move(point);
  }
  return {
    down,
    up,
    glide,
    pull,
    tap: (point) => Promise.all([down(point), up()]),
    async stroke(from, to) {
      await pull(from, to);
      await up();
    },
  };
}

/** Two fingers, one on `anchor` and one that starts `fromPx` and ends `toPx` below it. */
export async function pinch(page, anchor, fromPx, toPx) {
  const fingers = await fingersOn(page);
  const start = shifted(anchor, 0, fromPx);
  await Promise.all([fingers.down(anchor, 0), fingers.down(start, 1)]);
  for (const point of pathOf(start, shifted(anchor, 0, toPx)))
    await fingers.move(point, 1);
  await fingers.up(1);
  await fingers.up(0);
}

export const INPUTS = [
  { input: 'a mouse', hasTouch: false },
  { input: 'a finger', hasTouch: true },
];
