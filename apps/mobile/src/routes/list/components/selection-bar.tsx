import {
  CUE_COLORS,
  CUE_KINDS,
  type Cue,
  countOf,
  restyleCues,
} from '@stagecue/models';
import {
  Button,
  Choice,
  Eyebrow,
  IconButton,
  STEADY_TEXT_SCALE,
  SwatchChoice,
  useCramped,
  Words,
} from '@stagecue/ui';
import { View } from 'react-native';
import { Sheet } from '@/components/sheets/sheet';
import { editShow, removeCues } from '@/stores/edits';
import { openSheet } from '@/stores/sheets';
import { useCues } from '@/stores/show';

function RestyleSheet({
  cueIds,
  close,
}: {
  cueIds: ReadonlySet<string>;
  close(): void;
}) {
  const cues = useCues().filter(({ id }) => cueIds.has(id));
  function shared<Key extends 'color' | 'kind'>(key: Key) {
    const value = cues[0]?.[key];
    return value && cues.every((cue) => cue[key] === value) ? value : null;
  }
  return (
    <Sheet
      title="Colour and kind"
      subject={countOf(cues.length, 'cue')}
      closeLabel="Done"
      onClose={close}
    >
      <Eyebrow aria-hidden>Kind</Eyebrow>
      <Choice
        label="Kind"
        options={CUE_KINDS}
        value={shared('kind')}
        onChange={(kind) => editShow(restyleCues(cueIds, { kind }))}
      />
      <Eyebrow aria-hidden>Colour</Eyebrow>
      <SwatchChoice
        label="Colour"
        options={CUE_COLORS}
        value={shared('color')}
        onChange={(color) => editShow(restyleCues(cueIds, { color }))}
      />
    </Sheet>
  );
}

interface SelectionBarProps {
  shown: readonly Cue[];
  picked: ReadonlySet<string>;
  /** Null ends selecting. */
  onChange(picked: ReadonlySet<string> | null): void;
}

export function SelectionBar({ shown, picked, onChange }: SelectionBarProps) {
  const cues = shown.filter(({ id }) => picked.has(id));
  const cramped = useCramped();
  const none = cues.length === 0;
  const all = cues.length === shown.length;
  async function deletePicked() {
    if (await removeCues(cues)) onChange(null);
  }
  return (
    <View className="min-h-15 flex-row items-center gap-1.5 px-2 pb-1">
      <IconButton
        name={all ? 'Select none' : 'Select all'}
        icon={all ? 'deselect' : 'select-all'}
        onPress={() => onChange(new Set(all ? [] : shown.map(({ id }) => id)))}
      />
      <Words
        role="status"
        numberOfLines={2}
        maxFontSizeMultiplier={cramped ? 1 : STEADY_TEXT_SCALE}
        size="xs"
        className="flex-1"
      >{`${cues.length} selected`}</Words>
      <IconButton
        name="Colour and kind"
        icon="palette"
        disabled={none}
        onPress={() =>
          openSheet((close) => <RestyleSheet cueIds={picked} close={close} />)
        }
      />
      <IconButton
        name="Delete selected"
        icon="delete-outline"
        tone="danger"
        disabled={none}
        onPress={deletePicked}
      />
      <Button
        name="Done selecting"
        label="Done"
        tone="main"
        size="small"
        onPress={() => onChange(null)}
      />
    </View>
  );
}
