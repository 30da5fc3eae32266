import { cueLabel, formatClock } from '@stagecue/models';
import type { Voice } from '@stagecue/playback';
import {
  onEveryStep,
  SWATCHES,
  Trigger,
  type TriggerProps,
  Words,
} from '@stagecue/ui';
import clsx from 'clsx';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { VoiceLine } from '@/components/voice-progress';
import { elapsedMs, stopCue } from '@/stores/voices';

const STATE_WORDS: Partial<Record<Voice['state'], string>> = {
  fadingIn: 'fading in',
  fadingOut: 'fading out',
  paused: 'paused',
};

function readClock(voice: Voice) {
  const elapsed = Math.floor(elapsedMs(voice) / 1000) * 1000;
  const rest = voice.sound.cue.loop
    ? 'loops'
    : `-${formatClock(voice.sound.source.durationMs - elapsed)}`;
  return `${formatClock(elapsed)} ${rest}`;
}

function VoiceClock({ voice }: { voice: Voice }) {
  const reading = useSyncExternalStore(onEveryStep, () => readClock(voice));
  return (
    <Words tight maxFontSizeMultiplier={1} size="2xs" tone="live">
      {reading}
    </Words>
  );
}

function VoiceDetails({ voice }: { voice: Voice }) {
  const state = STATE_WORDS[voice.state];
  return (
    <View className="flex-1 justify-center pr-0.5 pl-1.5">
      <Words tight face="bold" size="xs">
        {voice.sound.cue.name}
      </Words>
      <VoiceClock voice={voice} />
      <View className="h-3.5 justify-center pr-1">
        {state === undefined && <VoiceLine voice={voice} />}
        {state !== undefined && (
          <Words tight size="2xs" tone="caution">
            {state}
          </Words>
        )}
      </View>
    </View>
  );
}

interface VoiceSlotProps extends Pick<TriggerProps, 'firesOn' | 'movedSince'> {
  /** Null keeps the place of one that has just ended. */
  voice: Voice | null;
}

export function VoiceSlot({ voice, ...trigger }: VoiceSlotProps) {
  const cue = voice?.sound.cue;
  return (
    <View
      className={clsx(
        'h-14 flex-row overflow-hidden rounded-xl border',
        voice ? 'border-line bg-card' : 'border-ground bg-ground',
      )}
    >
      {voice && <VoiceDetails voice={voice} />}
      {cue && (
        <Trigger
          key={cue.id}
          name={`Stop cue ${cueLabel(cue)}`}
          onFire={() => stopCue(cue.id)}
          className="w-12 items-center justify-center gap-1"
          style={{ backgroundColor: SWATCHES[cue.color] }}
          {...trigger}
        >
          <View className="bg-night size-4" />
          <Words
            face="bold"
            size={cue.number.length > 4 ? '2xs' : 'xs'}
            maxFontSizeMultiplier={1}
            numberOfLines={2}
            className="text-center"
            tone="night"
          >
            {cue.number}
          </Words>
        </Trigger>
      )}
    </View>
  );
}
