import { LIMITS, MB, Refusal } from '@stagecue/models';

const grouped = (count: number) => count.toLocaleString('en-US');

const MESSAGES = {
  empty: 'This file is empty. Choose the script PDF again.',
  notPdf: 'This file is not a PDF. Export the script as a PDF and try again.',
  cutShort:
    'This PDF is cut short: its end is missing. Download or export it again.',
  damaged: 'This PDF is damaged and can’t be read. Export it again.',
  noPages: 'This PDF has no pages.',
  password:
    'This PDF needs a password. Save a copy without one and attach that.',
  protected:
    'This PDF is protected in a way that can’t be opened here. Save an unprotected copy and attach that.',
  tooLarge: `This PDF is over ${LIMITS.scriptBytes / MB} MB, the limit for a script.`,
  tooLong: `This PDF has more than ${grouped(LIMITS.scriptPages)} pages, the limit for a script.`,
  tooHeavy:
    'This PDF repeats such large fonts or pictures that its pages would take over 1 GB. Export it at a smaller size.',
};

export const refusal = (cause: keyof typeof MESSAGES) =>
  new Refusal(MESSAGES[cause]);
