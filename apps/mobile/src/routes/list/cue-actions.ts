import {
  type Cue,
  cueLabel,
  duplicateCue,
  numberField,
} from '@stagecue/models';
import { chooseFiles } from '@/components/choose-files';
import { addCue, editCue } from '@/components/cue-editor/cue-editor';
import { openMenu } from '@/components/sheets/menu';
import { openPrompt } from '@/components/sheets/prompt';
import { newId } from '@/device/new-id';
import { editShow, removeCues, reorderCue } from '@/stores/edits';
import { importAsCues } from '@/stores/imports';
import { currentShow, standBy } from '@/stores/show';

export async function importAudioFiles() {
  const files = await chooseFiles('audio', true);
  if (files.length > 0) await importAsCues(files);
}

export function promptForPlace(cue: Cue) {
  const { cues } = currentShow();
  const rule = `Enter a place from 1 to ${cues.length}.`;
  const place = numberField(rule, 1, cues.length).integer(rule);
  openPrompt({
    title: 'Move to',
    subject: cueLabel(cue),
    label: 'Place',
    hint: `It is now at place ${cues.findIndex(({ id }) => id === cue.id) + 1} of ${cues.length}. Its number stays the same.`,
    numeric: true,
    confirm: 'Move',
    submit: (typed) => reorderCue(cue, place.validateSync(typed) - 1),
  });
}

export const openCueMenu = (cue: Cue) =>
  openMenu('Cue', cueLabel(cue), [
    { name: 'Edit', icon: 'edit', onPress: () => editCue(cue) },
    {
      name: 'Duplicate',
      icon: 'content-copy',
      onPress: () => editShow(duplicateCue(cue.id, newId())),
    },
    {
      name: 'Insert after',
      icon: 'playlist-add',
      onPress: () => addCue({ afterId: cue.id }),
    },
    { name: 'Move to…', icon: 'swap-vert', onPress: () => promptForPlace(cue) },
    { name: 'Stand by', icon: 'play-arrow', onPress: () => standBy(cue.id) },
    {
      name: 'Delete',
      icon: 'delete-outline',
      danger: true,
      onPress: () => removeCues([cue]),
    },
  ]);
