import { Icon, Press, Trigger, Words } from '@stagecue/ui';
import clsx from 'clsx';
import { useWindowDimensions, View } from 'react-native';
import { fadeAll } from '@/stores/voices';
import { useStopSlots } from '../use-stop-slots';
import { VoiceSlot } from './voice-slot';
import { openVoicesSheet } from './voices-sheet';

const GAP_PX = 4;
const SLOT_MIN_PX = 120;
const SLOT_COMFORT_PX = 170;
// The padding, the count and Fade all.
const RESERVED_PX = 2 * 8 + 2 * 48 + GAP_PX;

/** Places of one width, whatever plays, so that no stop button moves. */
function layOutSlots(windowWidth: number) {
  const room = windowWidth - RESERVED_PX;
  const capacity = Math.max(
    Math.floor(room / SLOT_COMFORT_PX),
    room >= 2 * SLOT_MIN_PX ? 2 : 1,
  );
  return { capacity, width: room / capacity - GAP_PX };
}

export function PlayingStrip() {
  const { slots, count, handProps } = useStopSlots();
  const { capacity, width } = layOutSlots(useWindowDimensions().width);
  const shown = slots.slice(0, capacity);
  const hidden = count - shown.filter(Boolean).length;
  return (
    <View
      testID="now-playing"
      role="region"
      aria-label="Now playing"
      className="h-16 flex-row items-center gap-1 px-2"
      {...handProps}
    >
      {count === 0 && (
        <View className="border-line h-14 flex-1 flex-row items-center gap-2 rounded-xl border border-dashed px-4">
          <Icon name="volume-off" tone="muted" size={18} />
          <Words tight tone="muted" size="xs">
            Nothing is playing
          </Words>
        </View>
      )}
      {count > 0 && (
        <>
          <View className="flex-1 flex-row gap-1">
            {shown.map((voice, place) => (
              <View key={place} style={{ width }}>
                <VoiceSlot voice={voice} firesOn="down" />
              </View>
            ))}
          </View>
          <Press
            name={`Show all ${count} playing`}
            onPress={openVoicesSheet}
            className={clsx(
              'h-14 w-12 items-center justify-center rounded-xl border',
              hidden > 0 ? 'border-live bg-live-tint' : 'border-line bg-card',
            )}
          >
            <Icon name="expand-less" tone="live" size={18} />
            <Words tight face="bold" tone="live">
              {count}
            </Words>
          </Press>
          <Trigger
            name="Fade all"
            firesOn="down"
            onFire={fadeAll}
            className="border-line bg-raised h-14 w-12 items-center justify-center rounded-xl border"
          >
            <Words
              tight
              face="display"
              numberOfLines={2}
              className="text-center"
            >
              {'Fade\nall'}
            </Words>
          </Trigger>
        </>
      )}
    </View>
  );
}
