import {
  attemptSync,
  audioAssetSchema,
  cueSchema,
  LIMITS,
  markerSchema,
  Refusal,
  type Show,
  scriptSchema,
  soundSetSchema,
} from '@stagecue/models';
import {
  array,
  boolean,
  type InferType,
  number,
  object,
  string,
  ValidationError,
} from 'yup';
import { baseName, extensionOf, mediaPath } from '../media/paths';

export const MANIFEST_NAME = 'manifest.json';
const FORMAT_VERSION = 1;
// Stands in until an omitted script is attached again.
const A4 = { width: 595, height: 842 };

const packedFile = (extensions: string) => ({
  file: string()
    .required()
    .matches(
      new RegExp(`^[\\w-]+\\.(${extensions})$`),
      ({ value }) => `"${value}" is not a plain file name inside the backup`,
    ),
  omitted: boolean().default(false),
});

const manifestSchema = object({
  formatVersion: number().required(),
  appVersion: string().required(),
  exportedAt: string().datetime().required(),
  set: soundSetSchema.required(),
  cues: array(
    cueSchema.shape({ order: number().integer().min(0).required() }),
  ).required(),
  assets: array(
    audioAssetSchema.omit(['localPath']).shape(packedFile('mp3|m4a|wav|aac')),
  ).required(),
  script: scriptSchema
    .omit(['localPath'])
    .shape(packedFile('pdf'))
    .nullable()
    .default(null),
  markers: array(markerSchema).required(),
});

export type Manifest = InferType<typeof manifestSchema>;
type PackedFile = Pick<
  Manifest['assets'][number],
  'file' | 'fileName' | 'sha256' | 'omitted'
>;

export function writeManifest(
  show: Show,
  omittedPaths: ReadonlySet<string>,
  appVersion: string,
): Uint8Array {
  const pack = <T extends { localPath: string }>({
    localPath,
    ...rest
  }: T) => ({
    ...rest,
    file: baseName(localPath),
    omitted: omittedPaths.has(localPath),
  });
  const packScript = ({ pageShapes, ...script }: NonNullable<Show['script']>) =>
    pack(script);
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    appVersion,
    exportedAt: new Date().toISOString(),
    set: show.set,
    cues: show.cues.map((cue, order) => ({ ...cue, order })),
    assets: Object.values(show.assets).map(pack),
    script: show.script && packScript(show.script),
    markers: [...show.markers],
  };
  return new TextEncoder().encode(JSON.stringify(manifest, null, 2));
}

function invalid(cause: string): never {
  throw new Refusal(`The backup's ${MANIFEST_NAME} is not valid: ${cause}`);
}

function uniqueIds(list: string, items: readonly { id: string }[]) {
  const ids = new Set<string>();
  for (const { id } of items) {
    if (ids.has(id)) invalid(`${list} has the id "${id}" twice.`);
    ids.add(id);
  }
  return ids;
}

function checkReferences({ cues, assets, markers, script }: Manifest) {
  const cueIds = uniqueIds('cues', cues);
  const assetIds = uniqueIds('assets', assets);
  uniqueIds('markers', markers);
  cues.forEach(({ audioAssetId, libraryKey }, index) => {
    if (audioAssetId === null) return;
    if (!assetIds.has(audioAssetId)) {
      invalid(`cues[${index}] uses audio that is not listed.`);
    }
    if (libraryKey !== null) invalid(`cues[${index}] has two sources.`);
  });
  markers.forEach(({ cueId, scriptId }, index) => {
    if (cueIds.has(cueId) && scriptId === script?.id) return;
    invalid(`markers[${index}] belongs to a cue or script that is not listed.`);
  });
}

export function readManifest(bytes: Uint8Array): Manifest {
  const [unreadable, json] = attemptSync(() =>
    JSON.parse(new TextDecoder().decode(bytes)),
  );
  if (unreadable) invalid('it is not JSON in UTF-8.');
  if (json?.formatVersion !== FORMAT_VERSION) {
    throw new Refusal(
      `The backup has an unknown formatVersion (${JSON.stringify(json?.formatVersion)}). This app reads version ${FORMAT_VERSION}.`,
    );
  }
  if (json.cues?.length > LIMITS.cuesInSet) {
    throw new Refusal(
      `The backup has more than the limit of ${LIMITS.cuesInSet} cues.`,
    );
  }
  const [error, manifest] = attemptSync(() =>
    manifestSchema.validateSync(json, { stripUnknown: true }),
  );
  if (error) {
    invalid(
      error instanceof ValidationError
        ? `at ${error.path}, ${error.message}`
        : 'it has an unexpected structure.',
    );
  }
  if ((manifest.script?.pageCount ?? 0) > LIMITS.scriptPages) {
    invalid(
      `its script has more than the limit of ${LIMITS.scriptPages} pages.`,
    );
  }
  checkReferences(manifest);
  return manifest;
}

/** The set that a manifest describes, still under the ids that it was exported with. */
export function showIn({ set, cues, assets, script, markers }: Manifest): Show {
  const unpack = <T extends PackedFile>({ file, omitted, ...rest }: T) => ({
    ...rest,
    localPath: mediaPath(rest.sha256, extensionOf(file)),
  });
  const used = new Set(cues.map((cue) => cue.audioAssetId));
  return {
    set: { ...set, livePointer: Math.min(set.livePointer, cues.length) },
    cues: [...cues]
      .sort((a, b) => a.order - b.order)
      .map(({ order, ...cue }) => cue),
    assets: Object.fromEntries(
      assets
        .filter(({ id }) => used.has(id))
        .map((asset) => [asset.id, unpack(asset)]),
    ),
    script: script && {
      ...unpack(script),
      pageShapes: Array.from({ length: script.pageCount }, () => A4),
    },
    markers,
  };
}
