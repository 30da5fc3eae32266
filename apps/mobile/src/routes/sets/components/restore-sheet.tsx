import { countOf } from '@stagecue/models';
import type { OpenBackup, SetSummary } from '@stagecue/storage';
import { Button, Card, Eyebrow, Press, Words } from '@stagecue/ui';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { ask } from '@/components/sheets/ask';
import { runTask } from '@/components/sheets/run-task';
import { Sheet } from '@/components/sheets/sheet';
import { refreshSets, useSets } from '@/stores/sets';
import { showToast } from '@/stores/toast';

interface RestoreSheetProps {
  backup: OpenBackup;
  close(): void;
}

export function RestoreSheet({ backup, close }: RestoreSheetProps) {
  const sets = useSets((state) => state.sets);
  const [choosing, setChoosing] = useState(false);
  useEffect(() => () => void backup.close(), [backup]);

  async function restore(replacedSetId: string | null) {
    const labels = {
      title: 'Restoring',
      failedTitle: 'Backup refused',
      subject: backup.name,
    };
    await runTask(labels, async (task) => {
      await backup.restore(replacedSetId, task);
      await refreshSets();
      showToast({ tone: 'live', message: `Restored "${backup.name}".` });
    });
    close();
  }

  async function replace(set: SetSummary) {
    const agreed = await ask({
      title: 'Replace this set?',
      message: `"${set.name}" and its ${countOf(set.cueCount, 'cue')} will give way to the backup. This cannot be undone.`,
      confirm: 'Replace set',
      danger: true,
    });
    if (agreed) await restore(set.id);
  }

  return (
    <Sheet
      // Afresh for the second step, since the button that had focus is gone.
      key={String(choosing)}
      title="Restore a backup"
      closesFromOutside={false}
      onClose={close}
    >
      <Card>
        <Words face="bold" size="lg">
          {backup.name}
        </Words>
        <Words tone="live">{countOf(backup.cueCount, 'cue')}</Words>
        <Words
          tone="muted"
          size="xs"
        >{`Exported ${dayjs(backup.exportedAt).format('D MMM YYYY, HH:mm')}`}</Words>
      </Card>
      {!choosing && (
        <>
          <Button
            name="Restore as new set"
            tone="main"
            onPress={() => restore(null)}
          />
          <Button
            name="Replace existing"
            disabled={sets.length === 0}
            onPress={() => setChoosing(true)}
          />
        </>
      )}
      {choosing && <Eyebrow>Choose the set to replace</Eyebrow>}
      {choosing &&
        sets.map((set) => (
          <Press
            key={set.id}
            name={`Replace ${set.name}`}
            disabled={set.locked}
            onPress={() => replace(set)}
            className="border-line bg-raised min-h-13 gap-1 rounded-xl border p-3"
          >
            <Words face="bold">{set.name}</Words>
            <Words tone="muted" size="xs">
              {set.locked
                ? 'Locked. Unlock it first.'
                : countOf(set.cueCount, 'cue')}
            </Words>
          </Press>
        ))}
    </Sheet>
  );
}
