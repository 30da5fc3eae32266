// pdf.js makes its scratch canvases and colour filters from DOM elements.
// These take their place in a worker.

interface Scratch {
  canvas: OffscreenCanvas | null;
  context: OffscreenCanvasRenderingContext2D | null;
}

/** How the colours of a soft mask turn into opacity. */
interface MaskRule {
  byLuminosity: boolean;
  transfer: Uint8Array | null;
}

const NO_FILTER = 'none';

/** pdf.js asks for a mask's filter just before the one `drawImage` that applies it. */
let nextMask: MaskRule | null = null;

function newContext(width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) throw new Error('There is no memory left to draw the page.');
  return context;
}

function opacityMask(
  source: CanvasImageSource,
  [x = 0, y = 0, width = 1, height = 1]: number[],
  { byLuminosity, transfer }: MaskRule,
) {
  const context = newContext(width, height);
  context.drawImage(source, -x, -y);
  const image = context.getImageData(0, 0, width, height);
  const { data } = image;
  const channel = (at: number) => data[at] ?? 0;
  for (let at = 0; at < data.length; at += 4) {
    const level = byLuminosity
      ? 0.3 * channel(at) + 0.59 * channel(at + 1) + 0.11 * channel(at + 2)
      : channel(at + 3);
    data[at + 3] = transfer?.[Math.round(level)] ?? level;
  }
  context.putImageData(image, 0, 0);
  return context.canvas;
}

/** Workers have no SVG filters. Without this, shadows and fades draw as solid blocks. */
function applyMasksByHand(context: OffscreenCanvasRenderingContext2D) {
  const draw = (source: CanvasImageSource, place: number[]) =>
    Reflect.apply(
      OffscreenCanvasRenderingContext2D.prototype.drawImage,
      context,
      [source, ...place],
    );
  context.drawImage = (source: CanvasImageSource, ...place: number[]) => {
    const rule = nextMask;
    nextMask = null;
    if (!rule) return draw(source, place);
    draw(opacityMask(source, place, rule), place.slice(4));
  };
}

export class OffscreenCanvasFactory {
  create(width: number, height: number) {
    const context = newContext(width, height);
    applyMasksByHand(context);
    return { canvas: context.canvas, context };
  }

  reset({ canvas }: Scratch, width: number, height: number) {
    if (!canvas) return;
    canvas.width = width;
    canvas.height = height;
  }

  destroy(scratch: Scratch) {
    this.reset(scratch, 0, 0);
    scratch.canvas = null;
    scratch.context = null;
  }
}

export class OffscreenFilterFactory {
  addAlphaFilter(transfer: Uint8Array | null) {
    nextMask = { byLuminosity: false, transfer };
    return NO_FILTER;
  }

  addLuminosityFilter(transfer: Uint8Array | null) {
    nextMask = { byLuminosity: true, transfer };
    return NO_FILTER;
  }

  /** Transfer curves tune colour for a press, and are left out. */
  addFilter() {
    return NO_FILTER;
  }

  destroy() {
    nextMask = null;
  }
}
