// pdf.js's parser runs in this same thread, so that ending the worker ends
// even a picture that is half decoded.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { attempt } from '@stagecue/models';
import {
  getDocument,
  type PDFDocumentLoadingTask,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readBlob } from '../../opfs';
import {
  type PaintReply,
  type PaintRequest,
  PDF_FILES_URL,
  toFailure,
} from '../worker-messages';
import { cutBands } from './cut-bands';
import {
  OffscreenCanvasFactory,
  OffscreenFilterFactory,
} from './offscreen-factories';

const dataUrl = (folder: string) =>
  `${self.location.origin}${PDF_FILES_URL}${folder}/`;

const open = (data: ArrayBuffer) =>
  getDocument({
    data,
    cMapUrl: dataUrl('cmaps'),
    standardFontDataUrl: dataUrl('standard_fonts'),
    wasmUrl: dataUrl('wasm'),
    iccUrl: dataUrl('iccs'),
    useWorkerFetch: true,
    isImageDecoderSupported: true,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    CanvasFactory: OffscreenCanvasFactory,
    FilterFactory: OffscreenFilterFactory,
    // Only its `fonts` is used, which a worker has too.
    ownerDocument: self as unknown as Document,
  });

async function draw(
  loading: PDFDocumentLoadingTask,
  { width, height }: PaintRequest,
) {
  const page = await (await loading.promise).getPage(1);
  const scale = width / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const { canvas } = new OffscreenCanvasFactory().create(width, height);
  await page.render({
    canvas: canvas as unknown as HTMLCanvasElement,
    viewport,
    // Whole pixels change the shape a little; pins need the page to fill them.
    transform: [1, 0, 0, height / viewport.height, 0, 0],
  }).promise;
  return cutBands(canvas).finally(() => {
    canvas.width = 0;
  });
}

async function paint(request: PaintRequest) {
  const loading = open(await (await readBlob(request.path)).arrayBuffer());
  return draw(loading, request).finally(() => loading.destroy());
}

// Replies go to the request's own port, as pdf.js also talks on the worker's.
self.onmessage = async ({ data, ports }: MessageEvent<PaintRequest>) => {
  const [error, bands] = await attempt(() => paint(data));
  const reply: PaintReply = error
    ? toFailure(error)
    : { type: 'painted', bands };
  ports[0]?.postMessage(reply, bands?.map(({ bitmap }) => bitmap) ?? []);
  ports[0]?.close();
};
