import { boolean, type InferType, number, object, string } from 'yup';
import { numberField, textField } from './fields';
import { LIMITS } from './limits';

export const CUE_KINDS = ['ME', 'SE', 'BGM'] as const;
export const CUE_COLORS = [
  'red',
  'orange',
  'yellow',
  'lime',
  'green',
  'teal',
  'cyan',
  'blue',
  'violet',
  'pink',
  'brown',
  'grey',
] as const;

export type CueKind = (typeof CUE_KINDS)[number];
export type CueColor = (typeof CUE_COLORS)[number];

const id = () => string().required();
const count = () =>
  number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required();
const sha256 = () =>
  string()
    .required()
    .matches(/^[0-9a-f]{64}$/);
const fraction = () => number().min(0).max(1).required();
const fade = (label: string) =>
  numberField(
    `${label} must be from 0 to ${LIMITS.fadeSec} seconds.`,
    0,
    LIMITS.fadeSec,
  );
const VOLUME_RULE = 'Volume must be a whole number from 0 to 100.';

export const setNameSchema = textField(
  'A set name',
  LIMITS.setNameLength,
).required('Give the set a name.');

export const soundSetSchema = object({
  id: id(),
  name: setNameSchema,
  createdAt: string().datetime().required(),
  updatedAt: string().datetime().required(),
  locked: boolean().required(),
  scriptId: string().nullable().defined(),
  /** The standby cue's place in the order; the cue count means "End of cues". */
  livePointer: count(),
});

export const cueSettingsSchema = object({
  number: textField('A cue number', LIMITS.cueNumberLength).required(
    'Give the cue a number.',
  ),
  name: textField('A cue name', LIMITS.cueNameLength).required(
    'Give the cue a name.',
  ),
  kind: string().oneOf(CUE_KINDS).required(),
  color: string().oneOf(CUE_COLORS).required(),
  volume: numberField(VOLUME_RULE, 0, 100).integer(VOLUME_RULE),
  fadeInSec: fade('Fade in'),
  fadeOutSec: fade('Fade out'),
  loop: boolean().required(),
  onPad: boolean().required(),
  notes: textField('Notes', LIMITS.notesLength),
});

/** A cue's `order` is its place in `Show.cues`, so moving one leaves the others as they are. */
export const cueSchema = cueSettingsSchema.shape({
  id: id(),
  setId: id(),
  sourceType: string()
    .oneOf(['file', 'library'] as const)
    .required(),
  audioAssetId: string().nullable().defined(),
  libraryKey: string().nullable().defined(),
});

export const audioAssetSchema = object({
  id: id(),
  fileName: string().required(),
  localPath: string().required(),
  mimeType: string().required(),
  sizeBytes: count(),
  durationMs: count(),
  sha256: sha256(),
  importedAt: string().datetime().required(),
});

export const scriptSchema = object({
  id: id(),
  setId: id(),
  fileName: string().required(),
  localPath: string().required(),
  pageCount: count().min(1),
  sha256: sha256(),
});

export const markerSchema = object({
  id: id(),
  scriptId: id(),
  cueId: id(),
  page: count().min(1),
  x: fraction(),
  y: fraction(),
  action: string()
    .oneOf(['play', 'stop'] as const)
    .required(),
  /** Its page is gone from a new draft; `page` still says where it was. */
  inTray: boolean().required(),
});

export type SoundSet = InferType<typeof soundSetSchema>;
export type CueSettings = InferType<typeof cueSettingsSchema>;
export type Cue = InferType<typeof cueSchema>;
export type AudioAsset = InferType<typeof audioAssetSchema>;
export type Marker = InferType<typeof markerSchema>;

/** A page as displayed, after CropBox and Rotate, in points. */
export interface PageShape {
  width: number;
  height: number;
}

export type Script = InferType<typeof scriptSchema> & {
  pageShapes: PageShape[];
};

export interface LibrarySound {
  key: string;
  name: string;
  category: string;
  durationMs: number;
  assetPath: string;
}

/** One sound set with everything in it. Never changed in place. */
export interface Show {
  set: SoundSet;
  cues: readonly Cue[];
  assets: Readonly<Record<string, AudioAsset>>;
  script: Script | null;
  markers: readonly Marker[];
}

export type SoundSource =
  | { type: 'file'; path: string; durationMs: number; sizeBytes: number }
  | { type: 'library'; key: string; durationMs: number };
