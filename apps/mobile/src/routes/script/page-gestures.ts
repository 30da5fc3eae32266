import {
  keepInView,
  type Marker,
  type PageFrame,
  type PageView,
  type Point,
  viewShowing,
  windowToPage,
} from '@stagecue/models';
import type { Touch } from '@stagecue/ui';

// A locked pin cannot be dragged, so it forgives a larger slip.
const SLIP_PX = { usual: 8, lockedPin: 20 };
const HOLD_MS = 600;
const TURN_PX = 60;

export interface PageScene {
  locked: boolean;
  frame: PageFrame;
  view(): PageView;
  pinAt(point: Point): Marker | undefined;
  look(view: PageView): void;
  settle(): void;
  turn(pages: number): void;
  tapPage(spot: Point): void;
  tapPin(pin: Marker): void;
  holdPin(pin: Marker): void;
  dragPin(pin: Marker, spot: Point): void;
  /** Without a spot, the drag was cancelled. */
  dropPin(pin: Marker, spot?: Point): void;
}

interface Finger {
  start: Point;
  now: Point;
  pin?: Marker;
  /** It can no longer be a tap. */
  spent: boolean;
  hadCompany: boolean;
}

type Motion =
  | { type: 'drag'; pin: Marker; finger: Finger }
  | {
      type: 'view';
      from: PageView;
      spot: Point;
      spread: number;
      canTurn: boolean;
    };

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

function gripOf([first, second = first]: Point[]) {
  if (!first || !second) return { centre: { x: 0, y: 0 }, spread: 0 };
  const centre = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return { centre, spread: distance(first, second) };
}

/**
 * Reads every touch on the script in one place, so that a touch is exactly one
 * of tap, hold, drag, pan, pinch or swipe. A tap acts as the finger lifts, with no wait.
 */
export function createPageGestures(currentScene: () => PageScene) {
  const fingers = new Map<number, Finger>();
  let motion: Motion | null = null;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  const points = (when: 'start' | 'now') =>
    [...fingers.values()].map((finger) => finger[when]);

  function grip(when: 'start' | 'now', canTurn: boolean) {
    const { view, frame } = currentScene();
    const { centre, spread } = gripOf(points(when));
    motion = {
      type: 'view',
      from: view(),
      spot: windowToPage(centre, view(), frame),
      spread,
      canTurn,
    };
  }

  function draggedSpot(pin: Marker, { start, now }: Finger) {
    const { view, frame } = currentScene();
    const [from, to] = [
      windowToPage(start, view(), frame),
      windowToPage(now, view(), frame),
    ];
    return { x: pin.x + to.x - from.x, y: pin.y + to.y - from.y };
  }

  function press(id: number, point: Point) {
    const scene = currentScene();
    const pin = scene.pinAt(point);
    const finger = {
      start: point,
      now: point,
      pin,
      spent: motion !== null,
      hadCompany: false,
    };
    fingers.set(id, finger);
    clearTimeout(holdTimer);
    if (fingers.size > 1) {
      for (const each of fingers.values()) each.hadCompany = true;
      if (motion?.type === 'view') grip('now', false);
      return;
    }
    if (!pin || scene.locked) return;
    holdTimer = setTimeout(() => {
      finger.spent = true;
      finger.pin = undefined;
      currentScene().holdPin(pin);
    }, HOLD_MS);
  }

  function begin(finger: Finger) {
    const { locked } = currentScene();
    const alone = fingers.size === 1;
    const slip =
      locked && finger.pin && alone ? SLIP_PX.lockedPin : SLIP_PX.usual;
    if (distance(finger.start, finger.now) <= slip) return;
    clearTimeout(holdTimer);
    for (const each of fingers.values()) each.spent = true;
    if (finger.pin && alone && !locked)
      motion = { type: 'drag', pin: finger.pin, finger };
    else grip('start', !finger.hadCompany);
  }

  function move(finger: Finger) {
    if (!motion) begin(finger);
    const scene = currentScene();
    if (motion?.type === 'drag')
      scene.dragPin(motion.pin, draggedSpot(motion.pin, motion.finger));
    if (motion?.type !== 'view') return;
    const { centre, spread } = gripOf(points('now'));
    const zoom =
      motion.from.zoom * (motion.spread > 0 ? spread / motion.spread : 1);
    scene.look(viewShowing(motion.spot, centre, zoom, scene.frame));
  }

  /** A zoomed page turns only from its edge, so panning across it never does. */
  function turnIfSwiped(from: PageView, { start, now }: Finger) {
    const { frame, turn } = currentScene();
    const [across, down] = [now.x - start.x, now.y - start.y];
    const panned =
      keepInView({ ...from, x: from.x + across }, frame).x - from.x;
    const swiped = Math.abs(across) > Math.max(TURN_PX, Math.abs(down) * 1.5);
    if (swiped && Math.abs(panned) < SLIP_PX.usual) turn(across < 0 ? 1 : -1);
  }

  function tap({ pin, start, hadCompany }: Finger) {
    const scene = currentScene();
    if (pin) return scene.tapPin(pin);
    const spot = windowToPage(start, scene.view(), scene.frame);
    const onPage = spot.x >= 0 && spot.x <= 1 && spot.y >= 0 && spot.y <= 1;
    if (onPage && !hadCompany) scene.tapPage(spot);
  }

  function lift(id: number, finger: Finger, completed: boolean) {
    if (completed) move(finger);
    fingers.delete(id);
    clearTimeout(holdTimer);
    const ended = motion;
    if (!ended) return completed && !finger.spent ? tap(finger) : undefined;
    if (ended.type === 'drag') {
      if (ended.finger !== finger) return;
      motion = null;
      return currentScene().dropPin(
        ended.pin,
        completed ? draggedSpot(ended.pin, finger) : undefined,
      );
    }
    if (fingers.size > 0) return grip('now', false);
    motion = null;
    currentScene().settle();
    if (completed && ended.canTurn) turnIfSwiped(ended.from, finger);
  }

  return {
    follow({ id, phase, x, y }: Touch) {
      if (phase === 'down') return press(id, { x, y });
      const finger = fingers.get(id);
      if (!finger) return;
      if (phase !== 'cancel') finger.now = { x, y };
      if (phase === 'move') move(finger);
      else lift(id, finger, phase === 'up');
    },
    dispose: () => clearTimeout(holdTimer),
  };
}
