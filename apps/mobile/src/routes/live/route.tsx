import { Button, Column, EmptyState, useCramped, useShort } from '@stagecue/ui';
import { useWindowDimensions, View } from 'react-native';
import { GoButton } from '@/components/go-button';
import { movePointer, stepPointer, useCues, useShow } from '@/stores/show';
import { CurrentCue, NextCue } from './components/cue-boards';

export function LiveRoute() {
  const cues = useCues();
  const pointer = useShow((state) => state.pointer);
  const cramped = useCramped();
  const { width, height } = useWindowDimensions();
  const short = useShort() && width > height;
  if (cues.length === 0) {
    return (
      <EmptyState
        icon="play-circle-outline"
        title="Nothing to run yet"
        message="Add cues on the List tab, then fire them here in order with GO."
      />
    );
  }
  const current = <CurrentCue cue={cues[pointer - 1]} />;
  const next = (
    <NextCue cue={cues[pointer]} place={`${pointer + 1} of ${cues.length}`} />
  );
  const steps = (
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
        label={cramped || short ? 'Top' : undefined}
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
  );
  // Each part has a fixed share, so GO stays put whatever a cue's name or notes.
  if (short) {
    return (
      <Column className="flex-1 flex-row gap-2 px-2 pt-1">
        <View className="flex-3 gap-2">
          <View className="h-17">{current}</View>
          {next}
        </View>
        <View className="min-w-52 flex-2 gap-2">
          {steps}
          <GoButton size="stage" />
        </View>
      </Column>
    );
  }
  return (
    <Column className="flex-1 gap-2 px-2 pt-1">
      <View className="max-h-44 flex-3">{current}</View>
      <View className="flex-6">{next}</View>
      {steps}
      <View className="max-h-56 min-h-18 flex-4">
        <GoButton size="stage" />
      </View>
    </Column>
  );
}
