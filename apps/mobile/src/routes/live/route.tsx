import { Button, Column, EmptyState } from '@stagecue/ui';
import { View } from 'react-native';
import { GoButton } from '@/components/go-button';
import { movePointer, stepPointer, useCues, useShow } from '@/stores/show';
import { CurrentCue, NextCue } from './components/cue-boards';

export function LiveRoute() {
  const cues = useCues();
  const pointer = useShow((state) => state.pointer);
  if (cues.length === 0) {
    return (
      <EmptyState
        icon="play-circle-outline"
        title="Nothing to run yet"
        message="Add cues on the List tab, then fire them here in order with GO."
      />
    );
  }
  // Each part has a fixed share, so GO stays put whatever a cue's name or notes.
  return (
    <Column className="flex-1 gap-2 px-2 pt-1">
      <View className="max-h-44 flex-3">
        <CurrentCue cue={cues[pointer - 1]} />
      </View>
      <View className="flex-6">
        <NextCue
          cue={cues[pointer]}
          place={`${pointer + 1} of ${cues.length}`}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          name="Back"
          size="small"
          className="grow"
          disabled={pointer === 0}
          onPress={() => stepPointer(-1)}
        />
        <Button
          name="From the top"
          size="small"
          className="shrink grow"
          disabled={pointer === 0}
          onPress={() => movePointer(0)}
        />
        <Button
          name="Skip"
          size="small"
          className="grow"
          disabled={pointer >= cues.length}
          onPress={() => stepPointer(1)}
        />
      </View>
      <View className="max-h-56 min-h-18 flex-4">
        <GoButton size="stage" />
      </View>
    </Column>
  );
}
