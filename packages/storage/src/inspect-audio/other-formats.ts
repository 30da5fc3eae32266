/** Files that get picked by mistake, by how they begin. Some hold MP3 frames inside. */
const SIGNATURES: readonly (readonly [RegExp, string])[] = [
  [/^fLaC/, 'a FLAC file'],
  [/^OggS/, 'an Ogg file'],
  [/^FORM.{4}AIF[FC]/s, 'an AIFF file'],
  [/^caff/, 'a CAF file'],
  [/^0&\xb2u/, 'a Windows Media file'],
  [/^.E\xdf\xa3/s, 'a WebM or Matroska file'],
  [/^#!AMR/, 'an AMR file'],
  [/^MThd/, 'a MIDI file'],
  [/^RIFF.{4}AVI /s, 'an AVI video'],
  [/^FLV/, 'a Flash video'],
  [/^%PDF/, 'a PDF'],
  [/^PK/, 'a zip archive'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF.{4}WEBP)/s, 'a picture'],
  [/^.{4}ftyp(hei[cx]|mif1|avif)/s, 'a picture'],
];

export const nameOtherFormat = (opening: string) =>
  SIGNATURES.find(([signature]) => signature.test(opening))?.[1];
