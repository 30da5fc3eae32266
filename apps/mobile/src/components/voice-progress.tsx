import type { Voice } from '@stagecue/playback';
import { ProgressLine, ProgressRing } from '@stagecue/ui';
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { elapsedMs } from '@/stores/voices';

// Every line and ring steps together. Animating each frame kept a browser too busy for Stop all.
const STEP_MS = 100;
const steppers = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function onEveryStep(step: () => void) {
  if (steppers.size === 0) {
    ticker = setInterval(() => {
      for (const each of steppers) each();
    }, STEP_MS);
  }
  steppers.add(step);
  step();
  return () => {
    steppers.delete(step);
    if (steppers.size === 0) clearInterval(ticker);
  };
}

function useVoiceProgress(voice: Voice) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const durationMs = voice.sound.source.durationMs || 1;
    return onEveryStep(() =>
      progress.set(Math.min(1, elapsedMs(voice) / durationMs)),
    );
  }, [voice, progress]);
  return progress;
}

export function VoiceLine({ voice }: { voice: Voice }) {
  return <ProgressLine progress={useVoiceProgress(voice)} />;
}

interface VoiceRingProps {
  voice: Voice;
  size: number;
  color: string;
}

export function VoiceRing({ voice, ...ring }: VoiceRingProps) {
  return <ProgressRing progress={useVoiceProgress(voice)} {...ring} />;
}
