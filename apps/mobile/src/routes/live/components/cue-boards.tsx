import { type Cue, formatDuration } from '@stagecue/models';
import { Chip, Eyebrow, Heading, SWATCHES, Words } from '@stagecue/ui';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { VoiceLine } from '@/components/voice-progress';
import { useDurationMs, useLacksAudio } from '@/stores/show';
import { useVoice } from '@/stores/voices';

const ROOMY_MIN_PX = 760;
const LONG_NAME_LENGTH = 32;

function NumberBadge({ cue, size }: { cue: Cue; size: 'lg' | 'xl' | '3xl' }) {
  return (
    <View
      className="min-w-12 items-center rounded-xl px-2.5 py-0.5"
      style={{ backgroundColor: SWATCHES[cue.color] }}
    >
      <Words
        tight
        face="bold"
        tone="night"
        size={size === 'lg' && cue.number.length > 4 ? 'xs' : size}
      >
        {cue.number}
      </Words>
    </View>
  );
}

const useRoomy = () => useWindowDimensions().height >= ROOMY_MIN_PX;

export function CurrentCue({ cue }: { cue?: Cue }) {
  const voice = useVoice(cue?.id ?? '');
  const size = useRoomy() ? 'xl' : 'lg';
  return (
    <View
      testID="current-cue"
      className="border-line bg-card flex-1 justify-center gap-1 overflow-hidden rounded-2xl border px-4"
    >
      <Eyebrow tight>Current</Eyebrow>
      {!cue && (
        <Words tight tone="muted" size={size}>
          Top of the show
        </Words>
      )}
      {cue && (
        <View className="flex-row items-center gap-3">
          <NumberBadge cue={cue} size={size} />
          <Words tight face="bold" size={size} className="flex-1">
            {cue.name}
          </Words>
        </View>
      )}
      {voice && (
        <View className="absolute inset-x-4 bottom-1">
          <VoiceLine voice={voice} />
        </View>
      )}
    </View>
  );
}

function StandbyDetails({ cue }: { cue: Cue }) {
  const durationMs = useDurationMs(cue);
  const lacksAudio = useLacksAudio(cue);
  const roomy = useRoomy();
  const chips = (
    <>
      <Chip label={cue.kind} />
      {durationMs !== undefined && <Chip label={formatDuration(durationMs)} />}
      {cue.loop && <Chip label="Loops" icon="repeat" />}
    </>
  );
  const fault = lacksAudio && (
    <Chip label="Missing audio" icon="warning-amber" tone="alarm" />
  );
  const notes = cue.notes !== '' && (
    <Words steady tone="muted" size={roomy ? 'base' : 'sm'}>
      {cue.notes}
    </Words>
  );
  // The notes say when to go, so neither a long name nor the chips may push them out of view.
  if (!roomy) {
    return (
      <>
        <View className="flex-row items-center gap-3">
          <NumberBadge cue={cue} size="lg" />
          <Words
            tight
            numberOfLines={2}
            face="bold"
            size="lg"
            className="flex-1"
          >
            {cue.name}
          </Words>
        </View>
        {fault && <View className="flex-row">{fault}</View>}
        {notes}
        <View className="flex-row flex-wrap gap-2">{chips}</View>
      </>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <NumberBadge cue={cue} size={cue.number.length > 4 ? 'xl' : '3xl'} />
        {chips}
        {fault}
      </View>
      <Words
        tight
        numberOfLines={3}
        face="bold"
        size={cue.name.length > LONG_NAME_LENGTH ? 'xl' : '2xl'}
      >
        {cue.name}
      </Words>
      {notes}
    </>
  );
}

export function NextCue({ cue, place }: { cue?: Cue; place: string }) {
  return (
    <View
      testID="next-cue"
      className="border-action bg-card flex-1 overflow-hidden rounded-2xl border"
    >
      <ScrollView
        key={cue?.id}
        tabIndex={0}
        contentContainerClassName="grow justify-center gap-1.5 px-4 py-2"
      >
        <Eyebrow tight tone="actionInk">
          {cue ? `Next · ${place}` : 'Next'}
        </Eyebrow>
        {cue && <StandbyDetails cue={cue} />}
        {!cue && <Heading size="3xl">End of cues</Heading>}
      </ScrollView>
    </View>
  );
}
