import type { Cue } from '@stagecue/models';
import { Chip, Words } from '@stagecue/ui';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { CueNumber } from '@/components/cue-face';

const HEIGHT_PX = 56;
const FLOATING = {
  position: 'absolute',
  left: 40,
  right: 24,
  pointerEvents: 'none',
} as const;

interface DraggedRowProps {
  cue: Cue;
  place: number;
  fingerY: SharedValue<number>;
}

export function DraggedRow({ cue, place, fingerY }: DraggedRowProps) {
  const follow = useAnimatedStyle(() => ({
    top: 0,
    transform: [{ translateY: fingerY.get() - HEIGHT_PX / 2 }],
  }));
  return (
    <Animated.View style={[FLOATING, follow]}>
      <View className="border-action bg-raised h-14 flex-row items-center gap-2 rounded-2xl border-2 px-2">
        <CueNumber cue={cue} />
        <Words tight face="bold" size="base" className="flex-1">
          {cue.name}
        </Words>
        <Chip label={`Place ${place}`} tone="actionInk" />
      </View>
    </Animated.View>
  );
}
