import { searchCues } from '@stagecue/models';
import { Button, Column, EmptyState, Words } from '@stagecue/ui';
import { useState } from 'react';
import { addCue } from '@/components/cue-editor/cue-editor';
import { useImport } from '@/stores/imports';
import { useCues, useLocked } from '@/stores/show';
import { CueList } from './components/cue-list';
import { ImportStatus } from './components/import-status';
import { ListToolbar } from './components/list-toolbar';
import { SelectionBar } from './components/selection-bar';
import { importAudioFiles } from './cue-actions';

function NoCues({ editable }: { editable: boolean }) {
  const message = editable
    ? 'Import your audio files and each becomes a cue, or add one from the SE library.'
    : 'Unlock the show to add cues.';
  const importing = useImport().running !== undefined;
  return (
    <EmptyState icon="queue-music" title="No cues yet" message={message}>
      {editable && (
        <Button
          name="Import audio files"
          tone="main"
          disabled={importing}
          onPress={importAudioFiles}
        />
      )}
      {editable && (
        <Button name="Add cue" icon="add" onPress={() => addCue()} />
      )}
    </EmptyState>
  );
}

export function ListRoute() {
  const cues = useCues();
  const editable = !useLocked();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<ReadonlySet<string> | null>(null);
  if (picked && !editable) setPicked(null);
  const shown = searchCues(cues, search);

  function toggle(cueId: string) {
    setPicked((earlier) => {
      const next = new Set(earlier);
      if (!next.delete(cueId)) next.add(cueId);
      return next;
    });
  }

  return (
    <Column className="flex-1">
      {cues.length === 0 && <NoCues editable={editable} />}
      {cues.length > 0 && (
        <>
          {!picked && (
            <ListToolbar
              search={search}
              editable={editable}
              onSearch={setSearch}
              onSelect={() => setPicked(new Set())}
            />
          )}
          {picked && (
            <SelectionBar shown={shown} picked={picked} onChange={setPicked} />
          )}
          {shown.length === 0 && (
            <Words
              role="status"
              tone="muted"
              className="p-4 text-center"
            >{`No cue matches "${search.trim()}".`}</Words>
          )}
          <CueList
            key={search}
            cues={shown}
            editable={editable}
            filtered={shown !== cues}
            picked={picked}
            onToggle={toggle}
          />
        </>
      )}
      <ImportStatus />
    </Column>
  );
}
