// Generated scripts for tests and benchmarks. Each resolves with the file's bytes.
import {
  degrees,
  PDFDocument,
  PDFName,
  rgb,
  StandardFonts,
} from '@cantoo/pdf-lib';

export const A4 = { width: 595, height: 842 };

const DIALOGUE = [
  'KEEPER: The lamp went out an hour before the storm came in.',
  'MARA: Then who was it that I saw up on the gallery?',
  '(Thunder, far off. She crosses to the window.)',
  'KEEPER: Nobody has climbed those stairs since the winter.',
];
const LINES_ON_PAGE = 32;

/** A file holding whatever `fill` adds to a new document. */
export async function buildPdf(fill, saveOptions = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  await fill(pdf);
  return pdf.save({
    objectsPerTick: Number.POSITIVE_INFINITY,
    addDefaultPage: false,
    ...saveOptions,
  });
}

/** Adds an A4 page with hand-written content. */
export function addRawPage(pdf, content, entries = {}) {
  const { context } = pdf;
  const page = pdf.addPage([A4.width, A4.height]);
  const contents = context.register(context.flateStream(content));
  page.node.set(PDFName.Contents, contents);
  for (const [key, value] of Object.entries(entries)) {
    page.node.set(PDFName.of(key), context.obj(value));
  }
  return page;
}

function addTextPages(pdf, pageCount, title = 'Page') {
  const font = pdf.context.register(
    pdf.context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' }),
  );
  return Array.from({ length: pageCount }, (_, index) => {
    const lines = Array.from(
      { length: LINES_ON_PAGE },
      (_, line) => `(${DIALOGUE[(index + line) % DIALOGUE.length]}) '`,
    );
    const content = `BT /F1 28 Tf 60 770 Td (${title} ${index + 1}) Tj
      /F1 12 Tf 21 TL 0 -16 Td ${lines.join('\n')} ET`;
    return addRawPage(pdf, content, { Resources: { Font: { F1: font } } });
  });
}

/** A4 pages of dialogue headed "Page 1", "Page 2" and so on. Another `title` makes another draft. */
export const textScript = (pageCount, { title } = {}) =>
  buildPdf((pdf) => addTextPages(pdf, pageCount, title));

/** Where every page of `targetScript` shows a dot, as fractions from its top left. */
export const TARGETS = [
  { x: 0.2, y: 0.15, rgb: [255, 0, 0] },
  { x: 0.5, y: 0.5, rgb: [0, 160, 0] },
  { x: 0.85, y: 0.7, rgb: [0, 0, 255] },
];
const TARGET_RADIUS_PT = 6;

const WHOLE = [0, 0, 600, 800];
const CROPPED = [100, 150, 500, 650];

/** The pages of `targetScript`; `shape` is the size as displayed. */
export const TARGET_PAGES = [
  { rotate: 0, crop: WHOLE, shape: { width: 600, height: 800 } },
  { rotate: 90, crop: WHOLE, shape: { width: 800, height: 600 } },
  { rotate: 180, crop: WHOLE, shape: { width: 600, height: 800 } },
  { rotate: 270, crop: WHOLE, shape: { width: 800, height: 600 } },
  { rotate: 0, crop: CROPPED, shape: { width: 400, height: 500 } },
  { rotate: 90, crop: CROPPED, shape: { width: 500, height: 400 } },
];

function pointOnPaper({ x, y }, { rotate, crop: [left, bottom, right, top] }) {
  const [across, up] = {
    0: [x, 1 - y],
    90: [y, x],
    180: [1 - x, y],
    270: [1 - y, 1 - x],
  }[rotate];
  return { x: left + across * (right - left), y: bottom + up * (top - bottom) };
}

export const targetScript = () =>
  buildPdf(async (pdf) => {
    const font = await pdf.embedFont(StandardFonts.Helvetica);
    for (const [index, layout] of TARGET_PAGES.entries()) {
      const page = pdf.addPage(WHOLE.slice(2));
      page.node.set(PDFName.CropBox, pdf.context.obj(layout.crop));
      page.setRotation(degrees(layout.rotate));
      page.drawText(`Page ${index + 1}`, {
        ...pointOnPaper({ x: 0.4, y: 0.08 }, layout),
        rotate: degrees(layout.rotate),
        font,
      });
      for (const target of TARGETS) {
        page.drawCircle({
          ...pointOnPaper(target, layout),
          size: TARGET_RADIUS_PT,
          color: rgb(...target.rgb.map((level) => level / 255)),
        });
      }
    }
  });

/** Every page links to the first, the next and the previous one. */
export const linkedScript = (pageCount = 1000) =>
  buildPdf((pdf) => {
    const pages = addTextPages(pdf, pageCount);
    for (const [index, page] of pages.entries()) {
      const links = [0, (index + 1) % pageCount, index - 1].map((to, slot) =>
        pdf.context.register(
          pdf.context.obj({
            Type: 'Annot',
            Subtype: 'Link',
            Rect: [60 + slot * 40, 20, 90 + slot * 40, 40],
            Border: [0, 0, 0],
            P: page.ref,
            Dest: [pages.at(to).ref, 'Fit'],
          }),
        ),
      );
      page.node.set(PDFName.Annots, pdf.context.obj(links));
    }
  });

/** A square grey picture whose bytes spell `label` over and over. */
export const addPicture = ({ context }, label, side = 48) =>
  context.register(
    context.stream(Buffer.alloc(side * side, label), {
      Subtype: 'Image',
      Width: side,
      Height: side,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    }),
  );

/**
 * One resource dictionary lists every page's picture, labelled `<picture 1>` and so on.
 * `sharing` says how a page reaches it: 'direct', 'inherited' from the page tree,
 * through a 'form' that lists it too, or through a 'bare form' that lists nothing.
 */
export const sharedResourcesScript = (pageCount = 1000, sharing = 'direct') =>
  buildPdf((pdf) => {
    const { context } = pdf;
    const listed = context.obj({});
    const font = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
    const resources = context.register(
      context.obj({ XObject: listed, Font: { F1: font } }),
    );
    pdf.catalog.Pages().set(PDFName.Resources, resources);
    for (let number = 1; number <= pageCount; number++) {
      const picture = addPicture(pdf, `<picture ${number}>`);
      listed.set(PDFName.of(`Im${number}`), picture);
      let content = `BT /F1 28 Tf 60 770 Td (Page ${number}) Tj ET
        q 300 0 0 300 60 400 cm /Im${number} Do Q`;
      if (sharing.endsWith('form')) {
        const form = context.flateStream(content, {
          Subtype: 'Form',
          BBox: [0, 0, A4.width, A4.height],
          Resources: sharing === 'form' ? resources : undefined,
        });
        listed.set(PDFName.of(`Fm${number}`), context.register(form));
        content = `/Fm${number} Do`;
      }
      const page = addRawPage(pdf, content, { Resources: resources });
      if (sharing === 'inherited') page.node.delete(PDFName.Resources);
    }
  });

const lockedScript = (pageCount, passwords) =>
  buildPdf((pdf) => {
    addTextPages(pdf, pageCount);
    pdf.encrypt(passwords);
  });

/** Cannot be opened without its password. */
export const passwordScript = (pageCount = 3) =>
  lockedScript(pageCount, { userPassword: 'curtain', ownerPassword: 'author' });

/** Encrypted against editing, but opens with no password. */
export const ownerLockedScript = (pageCount = 3) =>
  lockedScript(pageCount, { ownerPassword: 'author' });
