import type { Voice } from '@stagecue/playback';
import { ProgressLine, ProgressRing } from '@stagecue/ui';
import { useCallback } from 'react';
import { elapsedMs } from '@/stores/voices';

const useProgress = (voice: Voice) =>
  useCallback(
    () => Math.min(1, elapsedMs(voice) / (voice.sound.source.durationMs || 1)),
    [voice],
  );

export function VoiceLine({ voice }: { voice: Voice }) {
  return <ProgressLine progress={useProgress(voice)} />;
}

interface VoiceRingProps {
  voice: Voice;
  size: number;
  color: string;
}

export function VoiceRing({ voice, ...ring }: VoiceRingProps) {
  return <ProgressRing progress={useProgress(voice)} {...ring} />;
}
