import {
  type Cue,
  type Marker,
  type PageFrame,
  type PageView,
  PIN_TARGET_PX,
  type Point,
  pageToWindow,
  spreadPins,
} from '@stagecue/models';
import { pinWidth } from '@/components/pin-head';

export interface LaidOutPin {
  pin: Marker;
  cue: Cue;
  width: number;
  /** How far it has stepped aside from its point, in px. */
  aside: Point;
}

export function layOutPins(
  pins: readonly Marker[],
  cues: ReadonlyMap<string, Cue>,
  frame: PageFrame,
  zoom: number,
): LaidOutPin[] {
  const size = {
    width: frame.page.width * zoom,
    height: frame.page.height * zoom,
  };
  const known = pins.flatMap((pin) => {
    const cue = cues.get(pin.cueId);
    return cue ? [{ pin, cue, width: pinWidth(cue, pin.action) }] : [];
  });
  const steps = spreadPins(
    known.map(({ pin, width }) => ({
      x: pin.x * size.width,
      y: pin.y * size.height,
      width,
    })),
    size,
  );
  return known.map((entry, index) => ({
    ...entry,
    aside: steps[index] ?? { x: 0, y: 0 },
  }));
}

/** The nearest pin whose target holds the point. */
export function pinAt(
  pins: readonly LaidOutPin[],
  point: Point,
  view: PageView,
  frame: PageFrame,
) {
  const hits = pins.flatMap(({ pin, width, aside }) => {
    const centre = pageToWindow(pin, view, frame);
    const [across, down] = [
      Math.abs(centre.x + aside.x - point.x),
      Math.abs(centre.y + aside.y - point.y),
    ];
    return across <= width / 2 && down <= PIN_TARGET_PX / 2
      ? [{ pin, away: Math.hypot(across, down) }]
      : [];
  });
  return hits.sort((a, b) => a.away - b.away)[0]?.pin;
}
