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

/** So that the number stays inside the ring. */
function numberSize({ length }: string) {
  if (length > 5) return '2xs';
  return length > 3 ? 'sm' : 'xl';
}

interface PadTileProps {
  cue: Cue;
  guard: ScrollGuard;
  large: boolean;
}

export function PadTile({ cue, guard, large }: PadTileProps) {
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
            size={numberSize(cue.number)}
            maxFontSizeMultiplier={cue.number.length > 5 ? 1 : undefined}
          >
            {cue.number}
          </Words>
        </View>
        <Words
          tight
          numberOfLines={2}
          face="bold"
          tone="night"
          size={large ? 'base' : 'xs'}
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
