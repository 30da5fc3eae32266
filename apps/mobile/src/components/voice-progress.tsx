import type { Voice } from '@stagecue/playback';
import { ProgressLine, ProgressRing } from '@stagecue/ui';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { elapsedMs } from '@/stores/voices';

// A very short loop is not chased round every pass.
const SHORTEST_PASS_MS = 100;

function useVoiceProgress(voice: Voice) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const { durationMs } = voice.sound.source;
    let nextPass: ReturnType<typeof setTimeout> | undefined;
    function run() {
      const elapsed = elapsedMs(voice);
      progress.set(elapsed / (durationMs || 1));
      if (voice.state === 'paused' || voice.state === 'loading') return;
      const duration = Math.max(0, durationMs - elapsed);
      progress.set(
        withTiming(1, {
          duration,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
      if (voice.sound.cue.loop)
        nextPass = setTimeout(run, Math.max(duration, SHORTEST_PASS_MS));
    }
    run();
    return () => {
      clearTimeout(nextPass);
      cancelAnimation(progress);
    };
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
