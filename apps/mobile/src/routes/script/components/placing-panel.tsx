import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type Cue, cuesOutOfOrder } from '@stagecue/models';
import {
  Button,
  IconButton,
  IN_READING_ORDER,
  useCramped,
  Words,
} from '@stagecue/ui';
import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { addCue } from '@/components/cue-editor/cue-editor';
import { chooseCue, endPlacing, useScript } from '@/stores/script';
import { findCue, useCues } from '@/stores/show';
import { undoToast, useToast } from '@/stores/toast';
import { usePinned, usePlayPinsByCue } from '../use-pins';
import { PlacingChip } from './placing-chip';

const togglePinAction = () =>
  useScript.setState(({ action }) => ({
    action: action === 'play' ? 'stop' : 'play',
  }));

const DONE = {
  name: 'Done placing',
  tone: 'main',
  onPress: endPlacing,
} as const;

function PlacingTools({ placed, strays }: { placed: number; strays: number }) {
  const total = useCues().length;
  const { chosen, action } = useScript();
  const canUndo = useToast(({ toast }) => toast?.quiet === true);
  const cramped = useCramped();
  const maxScale = cramped ? 1 : undefined;
  const stopping = action === 'stop';
  const idleHint = strays > 0 ? `${strays} out of order` : 'Choose a cue';
  const stopHint = cramped ? 'Tap its stop' : 'Tap where it stops';
  const chosenHint = stopping ? stopHint : 'Tap the page';
  return (
    <View className="h-13 flex-row items-center gap-1 pr-2 pl-3">
      <View role="status" className="flex-1">
        <Words
          tight
          numberOfLines={2}
          maxFontSizeMultiplier={maxScale}
          face="bold"
          size="xs"
        >{`${placed} of ${total} placed`}</Words>
        <Words
          tight
          maxFontSizeMultiplier={maxScale}
          size="2xs"
          tone={chosen ? 'actionInk' : 'muted'}
        >
          {chosen ? chosenHint : idleHint}
        </Words>
      </View>
      <IconButton
        name="Undo"
        icon="undo"
        disabled={!canUndo}
        onPress={undoToast}
      />
      <IconButton
        name="Place a stop pin"
        role="switch"
        aria-checked={stopping}
        icon="stop"
        tone={stopping ? 'main' : 'plain'}
        onPress={togglePinAction}
      />
      <IconButton
        name="New cue"
        icon="add"
        onPress={() =>
          addCue({ onSaved: (cueId) => chooseCue(findCue(cueId)) })
        }
      />
      {cramped && <IconButton {...DONE} icon="check" />}
      {!cramped && <Button {...DONE} label="Done" size="small" />}
    </View>
  );
}

/** A short bar under the page, or the side pane of a wide tablet. */
export function PlacingPanel({ layout }: { layout: 'bar' | 'pane' }) {
  const cues = useCues();
  const pinned = usePinned();
  const pins = usePlayPinsByCue();
  const strays = useMemo(
    () => cuesOutOfOrder({ ...pinned, cues }),
    [pinned, cues],
  );
  const chosenId = useScript(({ chosen }) => chosen?.cueId);
  const chosenIndex = cues.findIndex(({ id }) => id === chosenId);
  const list = useRef<FlashListRef<Cue>>(null);
  const showCue = (index: number) => {
    if (index >= 0)
      list.current?.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: false,
      });
  };
  useEffect(() => {
    if (chosenIndex >= 0)
      list.current?.scrollToIndex({
        index: chosenIndex,
        viewPosition: 0.5,
        animated: false,
      });
  }, [chosenIndex]);

  return (
    <View className={layout === 'pane' ? 'flex-1' : 'h-28'}>
      <PlacingTools placed={pins.size} strays={strays.size} />
      <FlashList
        {...IN_READING_ORDER}
        ref={list}
        horizontal={layout === 'bar'}
        data={cues}
        keyExtractor={(cue) => cue.id}
        showsHorizontalScrollIndicator={false}
        onLoad={() =>
          showCue(
            chosenIndex >= 0
              ? chosenIndex
              : cues.findIndex(({ id }) => !pins.has(id)),
          )
        }
        renderItem={({ item: cue }) => (
          <PlacingChip
            cue={cue}
            layout={layout}
            chosen={cue.id === chosenId}
            page={pins.get(cue.id)?.[0]?.page}
            stray={strays.has(cue.id)}
          />
        )}
      />
    </View>
  );
}
