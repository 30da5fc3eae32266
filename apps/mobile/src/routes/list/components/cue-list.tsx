import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Cue } from '@stagecue/models';
import { holdScroll, IN_READING_ORDER, useScrollGuard } from '@stagecue/ui';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { listPlace, rememberListPlace } from '@/stores/list-place';
import { useReadyList } from '@/stores/readiness';
import { useRowPitch } from '../row-metrics';
import { useRowDrag } from '../use-row-drag';
import { useRowSwipe } from '../use-row-swipe';
import { CueRow, PickableRow } from './cue-row';
import { DraggedRow } from './dragged-row';

// Room to scroll the last row clear of a toast.
const CONTENT_STYLE = { paddingBottom: 64 };
// It would chase a moved row to its new place.
const STAY_PUT = { disabled: true };

interface CueListProps {
  cues: readonly Cue[];
  editable: boolean;
  /** Search hides rows, so places on screen are not places in the set. */
  filtered: boolean;
  picked: ReadonlySet<string> | null;
  onToggle(cueId: string): void;
}

export function CueList({
  cues,
  editable,
  filtered,
  picked,
  onToggle,
}: CueListProps) {
  const frame = useRef<View>(null);
  const flashList = useRef<FlashListRef<Cue>>(null);
  const [height, setHeight] = useState(0);
  const [firstRow] = useState(
    filtered ? 0 : Math.min(listPlace(), cues.length - 1),
  );
  const pitch = useRowPitch();
  const guard = useScrollGuard();
  const readyList = useReadyList();
  const scrollTo = (offset: number) =>
    flashList.current?.scrollToOffset({ offset, animated: false });
  const list = { cues, pitch, height, guard, scrollTo };
  const movable = editable && !picked && !filtered;
  const { drag, fingerY, isHeld, gestures } = useRowDrag(list, movable);
  const swipe = useRowSwipe(list, editable && !picked);

  // A swipe too: left to a browser it ends as an unseen fling, which swallows the tap on a tile.
  useEffect(() => {
    if (frame.current)
      return holdScroll(frame.current, () => isHeld() || swipe.isHeld());
  }, [isHeld, swipe.isHeld]);

  function renderRow({ item: cue, index }: { item: Cue; index: number }) {
    if (picked)
      return (
        <PickableRow
          cue={cue}
          pitch={pitch}
          picked={picked.has(cue.id)}
          onToggle={onToggle}
        />
      );
    const dropsHere = drag && drag.to === index && drag.to !== drag.from;
    return (
      <CueRow
        cue={cue}
        pitch={pitch}
        guard={guard}
        editable={editable}
        movable={movable}
        lifted={drag?.cue.id === cue.id}
        dropEdge={dropsHere ? (drag.to < drag.from ? 'top' : 'bottom') : null}
        swiped={swipe.swipedId === cue.id}
        slide={swipe.slide}
        onCloseSwipe={swipe.close}
      />
    );
  }

  return (
    <GestureDetector
      gesture={Gesture.Race(...gestures, swipe.gesture)}
      touchAction="pan-y"
    >
      <View
        ref={frame}
        collapsable={false}
        testID="cue-list"
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <FlashList
          {...IN_READING_ORDER}
          ref={flashList}
          data={cues}
          keyExtractor={(cue) => cue.id}
          renderItem={renderRow}
          initialScrollIndex={firstRow > 0 ? firstRow : undefined}
          contentContainerStyle={CONTENT_STYLE}
          maintainVisibleContentPosition={STAY_PUT}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          scrollEventThrottle={16}
          onScroll={(event) => {
            guard.onScroll(event);
            if (!filtered)
              rememberListPlace(Math.round(guard.offset() / pitch));
          }}
          {...readyList}
        />
        {drag && (
          <DraggedRow cue={drag.cue} place={drag.to + 1} fingerY={fingerY} />
        )}
      </View>
    </GestureDetector>
  );
}
