import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import {
  type Edit,
  newCueSettings,
  onFailure,
  putPin,
  replaceScript,
  saveCue,
  type Task,
} from '@stagecue/models';
import type { Storage } from '../open-storage';
import { FIRST_VIEW } from '../preferences';
import { SAMPLE_PAGES, SAMPLE_TITLE, type SampleCue } from './play';

const PAGE = { width: 420, height: 595 };
const TEXT = { x: 32, size: 15, lineHeight: 19 };
const PIN_X = 0.88;
/** As a fraction of the page, from its top. */
const lineY = (index: number) => 0.15 + index * 0.108;

async function typeScript(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Courier);
  const bold = await pdf.embedFont(StandardFonts.CourierBold);
  for (const lines of SAMPLE_PAGES) {
    const page = pdf.addPage([PAGE.width, PAGE.height]);
    page.drawText(SAMPLE_TITLE.toUpperCase(), {
      ...TEXT,
      font: bold,
      size: 20,
      y: PAGE.height - 48,
    });
    lines.forEach(({ text }, index) => {
      const y = PAGE.height * (1 - lineY(index)) - TEXT.size / 3;
      page.drawText(text, {
        ...TEXT,
        y,
        font: text.startsWith('(') ? font : bold,
      });
    });
  }
  return pdf.save();
}

function cuesAndPins(newId: () => string): Edit[] {
  const cueIds = new Map<SampleCue, string>();
  function addCue(cue: SampleCue) {
    const id = newId();
    cueIds.set(cue, id);
    const settings = {
      ...newCueSettings(String(cueIds.size), cue.kind),
      ...cue,
    };
    return saveCue({
      id,
      settings,
      audio: { type: 'library', key: cue.libraryKey },
    });
  }
  return SAMPLE_PAGES.flatMap((lines, pageIndex) =>
    lines.flatMap(({ plays, stops }, index) => {
      const cue = plays ?? stops;
      if (!cue) return [];
      const added = plays ? [addCue(plays)] : [];
      const spot = {
        page: pageIndex + 1,
        x: PIN_X,
        y: lineY(index),
        inTray: false,
      };
      return [
        ...added,
        putPin({
          ...spot,
          id: newId(),
          cueId: cueIds.get(cue) ?? '',
          action: plays ? 'play' : 'stop',
        }),
      ];
    }),
  );
}

/** Built with the calls that build an operator's own set. Returns its id. */
export async function addSampleShow(
  storage: Storage,
  task: Task,
): Promise<string> {
  const { shows, newId } = storage;
  const picked = storage.pickBytes(`${SAMPLE_TITLE}.pdf`, await typeScript());
  const { file, release } = await storage.importScript(picked, task);
  async function build() {
    const { set } = await shows.create(`Sample: ${SAMPLE_TITLE}`);
    const edits = [replaceScript(file, newId()), ...cuesAndPins(newId)];
    await onFailure(
      () =>
        shows.edit(set.id, (show) =>
          edits.reduce((built, edit) => edit(built), show),
        ),
      () => shows.remove(set.id),
    );
    await storage.preferences.saveView(set.id, {
      ...FIRST_VIEW,
      tab: 'script',
    });
    return set.id;
  }
  return build().finally(release);
}
