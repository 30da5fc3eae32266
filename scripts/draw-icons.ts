// Draws the app's mark: a cue pin that holds a play sign, between sound waves.
// Run with `tsx scripts/draw-icons.ts`; the pictures are committed.
import { mkdirSync, writeFileSync } from 'node:fs';
import { crc32, deflateSync } from 'node:zlib';

type Colour = readonly [red: number, green: number, blue: number];
/** How far a point lies outside a shape; negative inside. The mark spans -1 to 1, y downwards. */
type Shape = (x: number, y: number) => number;

interface Picture {
  name: string;
  pixels: number;
  /** The share of the picture's width that the mark takes. */
  scale: number;
  ground?: Colour;
  waves: Colour;
}

const VIOLET: Colour = [0x12, 0x0b, 0x1e];
const PINK: Colour = [0xff, 0x2e, 0x97];
const CYAN: Colour = [0x00, 0xd9, 0xff];
/** Between the two themes' cyans, so that it shows on dark and on light ground. */
const MID_CYAN: Colour = [0x00, 0x9c, 0xbd];

const PICTURES: Picture[] = [
  { name: 'icon', pixels: 1024, scale: 0.8, ground: VIOLET, waves: CYAN },
  // Android may mask away all but a central circle of 66/108 of the width.
  { name: 'adaptive-icon', pixels: 1024, scale: 0.53, waves: CYAN },
  { name: 'splash', pixels: 512, scale: 0.98, waves: MID_CYAN },
  { name: 'favicon', pixels: 64, scale: 0.92, ground: VIOLET, waves: CYAN },
];

const HEAD_Y = -0.17;
const HEAD_RADIUS = 0.5;
const TIP_DROP = 0.87;
const TIP_RADIUS = 0.05;
const PLAY_INRADIUS = 0.115;
const PLAY_ROUNDING = 0.04;
const WAVE_RADII = [0.71, 0.945];
const WAVE_HALF_WIDTH = 0.055;
const WAVE_HALF_ANGLE = 0.56;

/** The head, the tip and the straight sides that touch both. */
const pin: Shape = (x, y) => {
  const across = Math.abs(x);
  const down = y - HEAD_Y;
  const sin = (HEAD_RADIUS - TIP_RADIUS) / TIP_DROP;
  const cos = Math.sqrt(1 - sin * sin);
  const along = down * cos - across * sin;
  if (along < 0) return Math.hypot(across, down) - HEAD_RADIUS;
  if (along > TIP_DROP * cos)
    return Math.hypot(across, down - TIP_DROP) - TIP_RADIUS;
  return across * cos + down * sin - HEAD_RADIUS;
};

/** The distance to the nearest side of a triangle, measured as if that side were upright. */
const playSign: Shape = (x, y) => {
  const third = (2 * Math.PI) / 3;
  const direction = Math.atan2(y - HEAD_Y, -x);
  const angle = direction - Math.round(direction / third) * third;
  const reach = Math.hypot(x, y - HEAD_Y);
  const out = reach * Math.cos(angle) - PLAY_INRADIUS;
  const past = Math.abs(reach * Math.sin(angle)) - PLAY_INRADIUS * Math.sqrt(3);
  return (past > 0 ? Math.hypot(out, past) : out) - PLAY_ROUNDING;
};

const soundWaves: Shape = (x, y) => {
  const across = Math.abs(x);
  const down = Math.abs(y - HEAD_Y);
  const angle = Math.min(Math.atan2(down, across), WAVE_HALF_ANGLE);
  const distances = WAVE_RADII.map((radius) =>
    Math.hypot(
      across - radius * Math.cos(angle),
      down - radius * Math.sin(angle),
    ),
  );
  return Math.min(...distances) - WAVE_HALF_WIDTH;
};

/** Red, green, blue and, without a ground, opacity: app stores refuse an icon that has that channel. */
function pixelAt(picture: Picture, column: number, row: number): number[] {
  const { pixels, scale, ground, waves } = picture;
  const pixelsPerUnit = (pixels * scale) / 2;
  const x = (column + 0.5 - pixels / 2) / pixelsPerUnit;
  const y = (row + 0.5 - pixels / 2) / pixelsPerUnit;
  const cover = (shape: Shape) =>
    Math.min(1, Math.max(0, 0.5 - shape(x, y) * pixelsPerUnit));
  const mix = (
    under: readonly number[],
    over: readonly number[],
    share: number,
  ) =>
    under.map((value, at) =>
      Math.round(value + ((over[at] ?? 0) - value) * share),
    );

  const ink =
    pin(x, y) < soundWaves(x, y) ? mix(PINK, VIOLET, cover(playSign)) : waves;
  const opacity = Math.max(cover(pin), cover(soundWaves));
  return ground
    ? mix(ground, ink, opacity)
    : [...ink, Math.round(opacity * 255)];
}

function pngChunk(type: string, body: Buffer): Buffer {
  const chunk = Buffer.alloc(body.length + 12);
  chunk.writeUInt32BE(body.length);
  chunk.write(type, 4);
  body.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

function encodePng(picture: Picture): Buffer {
  const [BITS, RGB, RGBA, UNFILTERED] = [8, 2, 6, 0];
  const header = Buffer.alloc(13);
  header.writeUInt32BE(picture.pixels, 0);
  header.writeUInt32BE(picture.pixels, 4);
  header.set([BITS, picture.ground ? RGB : RGBA], 8);
  const places = [...Array(picture.pixels).keys()];
  const rows = places.map((row) =>
    Buffer.from([
      UNFILTERED,
      ...places.flatMap((column) => pixelAt(picture, column, row)),
    ]),
  );
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(Buffer.concat(rows), { level: 9 })),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

const folder = new URL('../apps/mobile/assets/', import.meta.url);
mkdirSync(folder, { recursive: true });
for (const picture of PICTURES) {
  writeFileSync(new URL(`${picture.name}.png`, folder), encodePng(picture));
}
