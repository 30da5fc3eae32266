import type { Cue } from '@stagecue/models';
import {
  Icon,
  PALETTES,
  type ScrollGuard,
  SWATCHES,
  Words,
} from '@stagecue/ui';
import { View } from 'react-native';
import { CuePlayArea } from '@/components/cue-play-area';
import { VoiceRing } from '@/components/voice-progress';
import { useLacksAudio } from '@/stores/show';
import { useVoice } from '@/stores/voices';

const RING_PX = 64;

export function PadTile({ cue, guard }: { cue: Cue; guard: ScrollGuard }) {
  const voice = useVoice(cue.id);
  const lacksAudio = useLacksAudio(cue);
  return (
    <View className="p-1">
      <CuePlayArea
        cue={cue}
        movedSince={guard.movedSince}
        className="aspect-square items-center justify-center gap-1 overflow-hidden rounded-2xl p-1.5"
        style={{ backgroundColor: SWATCHES[cue.color] }}
      >
        <View className="h-16 min-w-16 items-center justify-center">
          {voice && (
            <VoiceRing
              voice={voice}
              size={RING_PX}
              color={PALETTES.dark.night}
            />
          )}
          <Words
            tight
            face="bold"
            tone="night"
            size={cue.number.length > 3 ? 'sm' : 'xl'}
          >
            {cue.number}
          </Words>
        </View>
        <Words
          tight
          numberOfLines={2}
          face="bold"
          tone="night"
          size="xs"
          className="text-center"
        >
          {cue.name}
        </Words>
        {(lacksAudio || cue.loop) && (
          <View className="absolute top-2 right-2">
            <Icon
              name={lacksAudio ? 'warning' : 'repeat'}
              tone="night"
              size={18}
            />
          </View>
        )}
      </CuePlayArea>
    </View>
  );
}
