import { type Cue, formatDuration } from '@stagecue/models';
import type { Voice } from '@stagecue/playback';
import {
  Chip,
  Icon,
  type IconName,
  STEADY_TEXT_SCALE,
  SWATCHES,
  type Tone,
  useCramped,
  useStacked,
  useTextScale,
  Words,
} from '@stagecue/ui';
import { useWindowDimensions, View } from 'react-native';
import { useDurationMs, useIsStandby, useLacksAudio } from '@/stores/show';
import { useVoice } from '@/stores/voices';

const CHIP_BESIDE_MIN_PX = 480;
const NAME_LINE_PX = 23;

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

/** Large text on a phone gives a row's name a second line, or little of it would show. */
export function useNameRoom() {
  const lines = useStacked() ? 2 : 1;
  const scale = Math.min(useTextScale(), STEADY_TEXT_SCALE);
  return { lines, extraPx: Math.round((lines * scale - 1) * NAME_LINE_PX) };
}

/** What a row shows of a cue. */
export function CueFace({ cue }: { cue: Cue }) {
  const durationMs = useDurationMs(cue);
  const statuses = useCueStatuses(cue);
  const lacksAudio = useLacksAudio(cue);
  const { lines } = useNameRoom();
  // With no room for both, the icon tells the state, except that a fault is always spelled out.
  const cramped = useCramped();
  const showsFacts = !(cramped && lacksAudio);
  const status = cramped && !lacksAudio ? undefined : statuses[0];
  const chipBeside = useWindowDimensions().width >= CHIP_BESIDE_MIN_PX;
  return (
    <>
      <CueNumber cue={cue} />
      <View className="flex-1 gap-1 overflow-hidden">
        <Words
          steady
          face="bold"
          size={lines > 1 && cue.number.length > 4 ? 'sm' : 'base'}
          numberOfLines={lines}
        >
          {cue.name}
        </Words>
        <View className="flex-row items-center gap-1.5">
          {showsFacts && !chipBeside && <Chip label={cue.kind} />}
          {showsFacts && durationMs !== undefined && (
            <Words tight tone="muted" size="xs" className="shrink-0">
              {formatDuration(durationMs)}
            </Words>
          )}
          {statuses.map(({ word, icon, tone }) => (
            <Icon key={word} name={icon} tone={tone} size={16} />
          ))}
          {status && (
            <Words tight tone={status.tone} size="xs" className="shrink">
              {status.word}
            </Words>
          )}
        </View>
      </View>
      {chipBeside && <Chip label={cue.kind} />}
    </>
  );
}
