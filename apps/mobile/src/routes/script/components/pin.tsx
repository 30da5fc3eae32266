import {
  cueLabel,
  type PageFrame,
  type PageView,
  PIN_TARGET_PX,
  type Point,
  pageToWindow,
} from '@stagecue/models';
import { activation, cameByKeys, Icon, PALETTES } from '@stagecue/ui';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useCueStatuses } from '@/components/cue-face';
import { PinHead } from '@/components/pin-head';
import { VoiceRing } from '@/components/voice-progress';
import { firePin, removePin } from '@/stores/script';
import { useIsStandby, useLacksAudio } from '@/stores/show';
import { useVoice } from '@/stores/voices';
import type { LaidOutPin } from '../lay-out-pins';
import { bringIntoView } from '../pan';
import { openPinMover } from './pin-mover-sheet';

const ANCHOR = { position: 'absolute', left: 0, top: 0 } as const;
const RING_PX = 44;

/** Ties a pin that stepped aside to its true point. */
function Leader({ aside, from }: { aside: Point; from: Point }) {
  const length = Math.hypot(aside.x, aside.y);
  const line = {
    width: length,
    left: from.x - aside.x / 2 - length / 2,
    top: from.y - aside.y / 2 - 1,
    transform: [{ rotate: `${Math.atan2(aside.y, aside.x)}rad` }],
  };
  return (
    <>
      <View
        pointerEvents="none"
        className="bg-night absolute h-0.5 opacity-60"
        style={line}
      />
      <View
        pointerEvents="none"
        className="bg-night absolute -mt-1 -ml-1 size-2 rounded-full"
        style={{ left: from.x - aside.x, top: from.y - aside.y }}
      />
    </>
  );
}

interface PinProps extends LaidOutPin {
  /** Where it shows, which during a drag is not yet where it is stored. */
  spot: Point;
  frame: PageFrame;
  live: SharedValue<PageView>;
  editable: boolean;
}

/** Touches are read by the page. A pin is placed in screen px, so it keeps its size at any zoom. */
export function Pin({
  pin,
  cue,
  width,
  aside,
  spot: { x, y },
  frame,
  live,
  editable,
}: PinProps) {
  const plays = pin.action === 'play';
  const voice = useVoice(cue.id);
  const isStandby = useIsStandby(cue.id) && plays;
  const lacksAudio = useLacksAudio(cue) && plays;
  const statuses = useCueStatuses(cue);
  const middle = { x: width / 2, y: PIN_TARGET_PX / 2 };
  const place = useAnimatedStyle(() => {
    const point = pageToWindow({ x, y }, live.get(), frame);
    return {
      transform: [
        { translateX: point.x + aside.x - middle.x },
        { translateY: point.y + aside.y - middle.y },
      ],
    };
  });
  const displaced = aside.x !== 0 || aside.y !== 0;
  const edits = {
    Move: () => openPinMover(pin, cue),
    Delete: () => removePin(pin),
  };
  return (
    <Animated.View style={[ANCHOR, { zIndex: displaced ? 1 : 2 }, place]}>
      {displaced && <Leader aside={aside} from={middle} />}
      <View
        role="button"
        aria-label={`${plays ? 'Pin' : 'Stop pin'} for cue ${cueLabel(cue)}`}
        accessibilityHint={statuses.map(({ word }) => word).join(', ')}
        className="web:cursor-pointer h-12 items-center justify-center"
        style={{ width }}
        onFocus={(focus) => cameByKeys(focus) && bringIntoView(pin, frame)}
        {...activation(() => firePin(pin), editable ? edits : undefined)}
      >
        {isStandby && (
          <View
            testID="standby-mark"
            className="border-night bg-action absolute size-10 rotate-45 rounded-sm border-2"
          />
        )}
        {voice && plays && (
          <View
            testID="playing-mark"
            className="bg-night absolute size-12 items-center justify-center rounded-full"
          >
            <VoiceRing
              voice={voice}
              size={RING_PX}
              color={PALETTES.dark.live}
            />
          </View>
        )}
        <PinHead cue={cue} action={pin.action} hollow={lacksAudio} />
        {lacksAudio && (
          <View className="bg-stop absolute top-0 right-0 size-5 items-center justify-center rounded-full">
            <Icon name="priority-high" tone="paper" size={14} />
          </View>
        )}
      </View>
    </Animated.View>
  );
}
