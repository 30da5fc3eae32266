import {
  AddButton,
  IconButton,
  Input,
  STEADY_TEXT_SCALE,
  useCramped,
} from '@stagecue/ui';
import { View } from 'react-native';
import { addCue } from '@/components/cue-editor/cue-editor';
import { openMenu } from '@/components/sheets/menu';
import { renumber } from '@/stores/edits';
import { useImport } from '@/stores/imports';
import { importAudioFiles } from '../cue-actions';

interface ListToolbarProps {
  search: string;
  editable: boolean;
  onSearch(text: string): void;
  onSelect(): void;
}

export function ListToolbar({
  search,
  editable,
  onSearch,
  onSelect,
}: ListToolbarProps) {
  const cramped = useCramped();
  const importing = useImport().running !== undefined;
  const openListMenu = () =>
    openMenu('Cue list', undefined, [
      {
        name: 'Select cues',
        icon: 'checklist',
        hint: 'Recolour, change kind or delete several.',
        onPress: onSelect,
      },
      {
        name: 'Renumber',
        icon: 'format-list-numbered',
        hint: 'Numbers every cue from 1, in order.',
        onPress: renumber,
      },
    ]);
  return (
    <View className="min-h-15 flex-row items-center gap-1.5 px-2 pb-1">
      <Input
        label="Search cues"
        placeholder={cramped ? 'Search' : 'Search cues'}
        maxFontSizeMultiplier={STEADY_TEXT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="always"
        className="flex-1 px-3"
        value={search}
        onChangeText={onSearch}
      />
      {editable && (
        <>
          <IconButton
            name="List menu"
            icon="more-horiz"
            onPress={openListMenu}
          />
          <IconButton
            name="Import audio files"
            icon="library-music"
            disabled={importing}
            onPress={importAudioFiles}
          />
          <AddButton name="Add cue" onPress={() => addCue()} />
        </>
      )}
    </View>
  );
}
