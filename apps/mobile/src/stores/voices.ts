import { type Cue, cueLabel } from '@stagecue/models';
import type { PlaybackState, Sound, Voice } from '@stagecue/playback';
import type { Release } from '@stagecue/storage';
import { create } from 'zustand';
import { thump, tick } from '@/device/haptics';
import { services } from './services';
import {
  findCue,
  findMissingFiles,
  soundOf,
  standbyOf,
  stepPointer,
  useShow,
} from './show';

export const PREVIEW_ID = 'preview';

interface VoicesState extends PlaybackState {
  /** Why cues could not play, newest first, until dismissed. */
  failures: readonly string[];
}

export const useVoices = create<VoicesState>(() => ({
  voices: [],
  interrupted: false,
  failures: [],
}));

const voiceIn = ({ voices }: VoicesState, cueId: string) =>
  voices.find((voice) => voice.cueId === cueId);
const voiceOf = (cueId: string) => voiceIn(useVoices.getState(), cueId);
export const useVoice = (cueId: string) =>
  useVoices((state) => voiceIn(state, cueId));
export const isSounding = () => useVoices.getState().voices.length > 0;
export const dismissFailures = () => useVoices.setState({ failures: [] });

function reportFailure(
  cue: Pick<Cue, 'id' | 'number' | 'name'>,
  cause: string,
) {
  const subject =
    cue.id === PREVIEW_ID ? 'The preview' : `Cue ${cueLabel(cue)}`;
  const failure = `${subject} can't be played. ${cause}`;
  useVoices.setState(({ failures }) => ({
    failures: [failure, ...failures.filter((other) => other !== failure)],
  }));
}

export function playCue(cueId: string) {
  const cue = findCue(cueId);
  if (!cue || !useShow.getState().isOpen) return;
  const sound = soundOf(cue);
  if (sound) services.engine.play(sound);
  else reportFailure(cue, 'It has no audio.');
}

/** Fires the standby cue. The pointer advances even if the cue cannot play. */
export function go() {
  const standby = standbyOf(useShow.getState());
  if (!standby) return;
  playCue(standby.id);
  stepPointer(1);
  tick();
}

export function stopCue(cueId: string) {
  const voice = voiceOf(cueId);
  if (voice) services.engine.stop(voice.id);
}

export function stopAll() {
  services.engine.stopAll();
  thump();
}

export const fadeAll = () => services.engine.fadeAll();
export const resume = () => services.engine.resume();
export const elapsedMs = (voice: Voice) => services.engine.elapsedMs(voice.id);

export const playPreview = ({ cue, source }: Sound) =>
  services.engine.play({ source, cue: { ...cue, id: PREVIEW_ID } });

export function setPreviewVolume(volume: number) {
  const voice = voiceOf(PREVIEW_ID);
  if (voice) services.engine.setVolume(voice.id, volume);
}

export function endPreview() {
  const voice = voiceOf(PREVIEW_ID);
  if (voice) services.engine.cut(voice.id);
}

// A cue's audio can be replaced while the old file is still streaming.
const heldFiles = new Map<string, Release>();
function holdSoundingFiles(voices: readonly Voice[]) {
  const paths = voices.flatMap(({ sound: { source } }) =>
    source.type === 'file' ? [source.path] : [],
  );
  for (const path of paths) {
    if (!heldFiles.has(path))
      heldFiles.set(path, services.storage.holdMedia([path]));
  }
  for (const [path, release] of heldFiles) {
    if (paths.includes(path)) continue;
    heldFiles.delete(path);
    release();
  }
}

function cutDeletedCues() {
  for (const voice of useVoices.getState().voices) {
    if (voice.cueId !== PREVIEW_ID && !findCue(voice.cueId))
      services.engine.cut(voice.id);
  }
}

export function watchEngine() {
  services.engine.onChange((state) => {
    useVoices.setState(state);
    holdSoundingFiles(state.voices);
  });
  services.engine.onEnded((voice, failure) => {
    if (!failure) return;
    reportFailure(voice.sound.cue, failure.message);
    findMissingFiles();
  });
  useShow.subscribe((now, before) => {
    if (now.show.cues !== before.show.cues) cutDeletedCues();
  });
}
