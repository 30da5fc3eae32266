import { joinBytes } from './bytes';
import type { PiecePlan } from './plan-piece';

/** The high bytes mark the file as binary. */
const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';

/** pdf-lib's writer copies streams a byte at a time, too slow for scans on a phone. */
export function pieceBytes({ root, objects }: PiecePlan) {
  const numbers = new Map(
    [...objects.keys()].map((ref, index) => [ref, index + 1]),
  );
  const parts: (string | Uint8Array)[] = [];
  let offset = 0;
  const add = (part: string | Uint8Array) => {
    parts.push(part);
    offset += part.length;
  };

  add(HEADER);
  const size = objects.size + 1;
  let table = `xref\n0 ${size}\n0000000000 65535 f \n`;
  for (const [ref, { syntax, stream }] of objects) {
    table += `${String(offset).padStart(10, '0')} 00000 n \n`;
    add(`${numbers.get(ref)} 0 obj\n`);
    for (const part of syntax) {
      add(typeof part === 'string' ? part : `${numbers.get(part)} 0 R`);
    }
    if (stream) {
      add('\nstream\n');
      add(stream);
      add('\nendstream');
    }
    add('\nendobj\n');
  }
  const trailer = `trailer\n<</Size ${size} /Root ${numbers.get(root)} 0 R>>`;
  add(`${table}${trailer}\nstartxref\n${offset}\n%%EOF\n`);
  return joinBytes(parts);
}
