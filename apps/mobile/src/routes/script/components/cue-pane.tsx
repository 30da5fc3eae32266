import { FlashList } from '@shopify/flash-list';
import { type Cue, cueLabel } from '@stagecue/models';
import {
  Eyebrow,
  IN_READING_ORDER,
  Press,
  useScrollGuard,
  Words,
} from '@stagecue/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { CueCard } from '@/components/cue-card';
import { CueFace } from '@/components/cue-face';
import { CuePlayArea } from '@/components/cue-play-area';
import { useReadyList } from '@/stores/readiness';
import { turnToCue } from '@/stores/script';
import { useCues, useShow } from '@/stores/show';
import { usePlayPinsByCue } from '../use-pins';

export function TurnToCue({ cue, page }: { cue: Cue; page: number }) {
  return (
    <Press
      name={`Turn to cue ${cueLabel(cue)}, page ${page}`}
      onPress={() => turnToCue(cue.id)}
      className="border-line min-w-12 items-center justify-center border-l px-1"
    >
      <Words tight size="2xs" tone="muted">
        page
      </Words>
      <Words tight face="bold" tone="live">
        {page}
      </Words>
    </Press>
  );
}

/** The running order beside the script. It never scrolls by itself: a row must not move under a finger. */
export function CuePane() {
  const cues = useCues();
  const pins = usePlayPinsByCue();
  const guard = useScrollGuard();
  const readyList = useReadyList();
  const [firstRow] = useState(useShow((state) => state.pointer) - 1);

  function renderCue({ item: cue }: { item: Cue }) {
    const page = pins.get(cue.id)?.[0]?.page;
    return (
      <View className="min-h-20 px-2 py-1">
        <CueCard cueId={cue.id}>
          <CuePlayArea
            cue={cue}
            movedSince={guard.movedSince}
            className="flex-1 flex-row items-center gap-2 p-2"
          >
            <CueFace cue={cue} />
          </CuePlayArea>
          {page !== undefined && <TurnToCue cue={cue} page={page} />}
        </CueCard>
      </View>
    );
  }

  return (
    <View className="flex-1 pb-1">
      <Eyebrow className="px-3 py-2">Running order</Eyebrow>
      <FlashList
        {...IN_READING_ORDER}
        data={cues}
        keyExtractor={(cue) => cue.id}
        renderItem={renderCue}
        initialScrollIndex={firstRow > 0 ? firstRow : undefined}
        scrollEventThrottle={16}
        onScroll={guard.onScroll}
        {...readyList}
      />
    </View>
  );
}
