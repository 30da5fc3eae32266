import { Trigger, Words } from '@stagecue/ui';
import { View } from 'react-native';
import { stopAll } from '@/stores/voices';

export function StopAllButton() {
  return (
    <Trigger
      name="Stop all"
      firesOn="down"
      onFire={stopAll}
      className="bg-stop h-13 flex-row items-center justify-center gap-2 rounded-xl px-3.5"
    >
      <View className="bg-paper size-4" />
      <Words
        tight
        maxFontSizeMultiplier={1}
        face="display"
        size="lg"
        tone="paper"
        className="uppercase"
      >
        Stop all
      </Words>
    </Trigger>
  );
}
