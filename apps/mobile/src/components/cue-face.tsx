import { type Cue, formatDuration } from '@stagecue/models';
import type { Voice } from '@stagecue/playback';
import {
  Chip,
  Icon,
  type IconName,
  SWATCHES,
  type Tone,
  Words,
} from '@stagecue/ui';
import { useWindowDimensions, View } from 'react-native';
import { useDurationMs, useIsStandby, useLacksAudio } from '@/stores/show';
import { useVoice } from '@/stores/voices';

const CHIP_BESIDE_MIN_PX = 480;

interface Status {
  word: string;
  icon: IconName;
  tone: Tone;
}

const VOICE_WORDS: Partial<Record<Voice['state'], string>> = {
  paused: 'Paused',
  fadingOut: 'Fading',
};

/** In words and an icon, never by colour alone. Most urgent first. */
export function useCueStatuses(cue: Cue): Status[] {
  const voice = useVoice(cue.id);
  const lacksAudio = useLacksAudio(cue);
  const isStandby = useIsStandby(cue.id);
  const statuses: (Status | false | undefined)[] = [
    lacksAudio && {
      word: 'Missing audio',
      icon: 'warning-amber',
      tone: 'alarm',
    },
    voice && {
      word: VOICE_WORDS[voice.state] ?? 'Playing',
      icon: 'graphic-eq',
      tone: 'live',
    },
    isStandby && { word: 'Standby', icon: 'play-arrow', tone: 'actionInk' },
    cue.loop && { word: 'Loops', icon: 'repeat', tone: 'muted' },
  ];
  return statuses.filter((status) => !!status);
}

export function CueNumber({ cue }: { cue: Pick<Cue, 'number' | 'color'> }) {
  return (
    <>
      <Words
        tight
        face="bold"
        size={cue.number.length > 4 ? '2xs' : 'base'}
        className="min-w-10 text-center"
      >
        {cue.number}
      </Words>
      <View
        className="h-10 w-1.5 rounded-full"
        style={{ backgroundColor: SWATCHES[cue.color] }}
      />
    </>
  );
}

/** What a row shows of a cue. */
export function CueFace({ cue }: { cue: Cue }) {
  const durationMs = useDurationMs(cue);
  const statuses = useCueStatuses(cue);
  const chipBeside = useWindowDimensions().width >= CHIP_BESIDE_MIN_PX;
  return (
    <>
      <CueNumber cue={cue} />
      <View className="flex-1 gap-1 overflow-hidden">
        <Words face="bold" size="base" numberOfLines={1}>
          {cue.name}
        </Words>
        <View className="flex-row items-center gap-1.5">
          {!chipBeside && <Chip label={cue.kind} />}
          {durationMs !== undefined && (
            <Words tight tone="muted" size="xs" className="shrink-0">
              {formatDuration(durationMs)}
            </Words>
          )}
          {statuses.map(({ word, icon, tone }) => (
            <Icon key={word} name={icon} tone={tone} size={16} />
          ))}
          {statuses[0] && (
            <Words tight tone={statuses[0].tone} size="xs" className="shrink">
              {statuses[0].word}
            </Words>
          )}
        </View>
      </View>
      {chipBeside && <Chip label={cue.kind} />}
    </>
  );
}
