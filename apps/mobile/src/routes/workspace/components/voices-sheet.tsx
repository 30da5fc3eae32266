import { Words } from '@stagecue/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/sheets/sheet';
import { openSheet } from '@/stores/sheets';
import { useStopSlots } from '../use-stop-slots';
import { VoiceSlot } from './voice-slot';

// The list scrolls, so a stop waits for the finger to lift; but it counts even during a fling.
const never = () => false;

let isOpen = false;

function VoicesSheet({ close }: { close(): void }) {
  const { slots, count, handProps } = useStopSlots();
  useEffect(
    () => () => {
      isOpen = false;
    },
    [],
  );
  return (
    <Sheet title="Now playing" closeLabel="Close" size="tall" onClose={close}>
      <View className="gap-2" {...handProps}>
        {slots.map((voice, place) => (
          <VoiceSlot key={place} voice={voice} movedSince={never} />
        ))}
      </View>
      {count === 0 && <Words tone="muted">Nothing is playing.</Words>}
    </Sheet>
  );
}

export function openVoicesSheet() {
  if (isOpen) return;
  isOpen = true;
  openSheet((close) => <VoicesSheet close={close} />);
}
