import {
  attempt,
  audioOf,
  type Cue,
  type CueDraft,
  cueNameFromFile,
  describeFailure,
  type LibrarySound,
  newCueSettings,
  nextWholeNumber,
  numberAfter,
  saveCue,
  sourceOf,
} from '@stagecue/models';
import { LIBRARY } from '@stagecue/sounds';
import { Button, Notice, useStacked, Words } from '@stagecue/ui';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { newId } from '@/device/new-id';
import { commitEdit } from '@/stores/edits';
import { openSheet } from '@/stores/sheets';
import { currentShow } from '@/stores/show';
import {
  endPreview,
  PREVIEW_ID,
  playPreview,
  setPreviewVolume,
  useVoice,
} from '@/stores/voices';
import { ask } from '../sheets/ask';
import { Sheet } from '../sheets/sheet';
import { useOnceAtATime } from '../sheets/use-once-at-a-time';
import { AudioSourceCard } from './audio-source-card';
import { NameFields, nameFaults, SettingFields } from './cue-fields';
import { LibrarySheet } from './library-sheet';
import { useCueAudio } from './use-cue-audio';
import { useCueForm } from './use-cue-form';

interface NewCueOptions {
  afterId?: string;
  onSaved?(cueId: string): void;
}

interface CueEditorProps extends NewCueOptions {
  draft: CueDraft;
  isNew: boolean;
  close(): void;
}

function CueEditor({ draft, isNew, afterId, onSaved, close }: CueEditorProps) {
  const fields = useCueForm(draft.settings, isNew);
  const sound = useCueAudio(draft.audio, (fileName) =>
    fields.fillEmptyName(cueNameFromFile(fileName)),
  );
  const [failure, setFailure] = useState<string>();
  const previewing = useVoice(PREVIEW_ID) !== undefined;
  const previewIcon = previewing ? 'stop' : 'play-arrow';
  const stacked = useStacked();
  const source = sourceOf(sound.audio, LIBRARY);
  const { settings, levels } = fields;
  const importing = sound.progress !== null;

  useEffect(() => setPreviewVolume(levels.volume), [levels.volume]);

  const save = useOnceAtATime(async () => {
    if (!settings) return fields.showAllErrors();
    const [error] = await attempt(() =>
      commitEdit(
        saveCue({ id: draft.id, settings, audio: sound.audio }, afterId),
      ),
    );
    if (error) return setFailure(describeFailure(error));
    close();
    onSaved?.(draft.id);
  });

  async function cancel() {
    const question = {
      title: 'Discard changes?',
      message: 'This cue has changes that are not saved.',
      confirm: 'Discard',
      decline: 'Keep editing',
      danger: true,
    };
    if (
      !(fields.changed || sound.changed || importing) ||
      (await ask(question))
    )
      close();
  }

  function takeLibrarySound({ key, name }: LibrarySound) {
    sound.takeFromLibrary(key);
    fields.fillEmptyName(name);
    fields.change({ kind: 'SE' });
  }

  function openLibrary() {
    endPreview();
    openSheet((close) => (
      <LibrarySheet onUse={takeLibrarySound} close={close} />
    ));
  }

  const preview = () =>
    source &&
    playPreview({ source, cue: { ...fields.form, ...levels, id: draft.id } });

  const footer = (
    <>
      {failure !== undefined && <Notice message={failure} />}
      {fields.submitted && !settings && (
        <Words tight numberOfLines={2} tone="alarm" size="xs">
          {`Not saved. Check ${nameFaults(fields.errors)}.`}
        </Words>
      )}
      <View className="flex-row gap-2">
        <Button
          name={previewing ? 'Stop preview' : 'Preview'}
          label={previewing ? 'Stop' : 'Preview'}
          icon={stacked ? undefined : previewIcon}
          tone={previewing ? 'live' : 'plain'}
          disabled={!source}
          className="flex-1"
          onPress={previewing ? endPreview : preview}
        />
        <Button
          name="Save"
          tone="main"
          disabled={importing}
          className="flex-1"
          onPress={save}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={isNew ? 'New cue' : 'Edit cue'}
      size="tall"
      footer={footer}
      onClose={cancel}
    >
      <NameFields cueId={draft.id} state={fields} />
      <AudioSourceCard state={sound} onOpenLibrary={openLibrary} />
      <SettingFields state={fields} />
    </Sheet>
  );
}

export function editCue(cue: Cue) {
  const draft = {
    id: cue.id,
    settings: cue,
    audio: audioOf(currentShow(), cue),
  };
  openSheet((close) => <CueEditor draft={draft} isNew={false} close={close} />);
}

export function addCue(options: NewCueOptions = {}) {
  const { cues } = currentShow();
  const number = options.afterId
    ? numberAfter(
        cues,
        cues.findIndex(({ id }) => id === options.afterId),
      )
    : nextWholeNumber(cues);
  const draft = { id: newId(), settings: newCueSettings(number), audio: null };
  openSheet((close) => (
    <CueEditor draft={draft} isNew {...options} close={close} />
  ));
}
