import { countOf } from '@stagecue/models';
import type { SetSummary } from '@stagecue/storage';
import { ask } from '@/components/sheets/ask';
import { openMenu } from '@/components/sheets/menu';
import { openPrompt } from '@/components/sheets/prompt';
import { runTask } from '@/components/sheets/run-task';
import { openSet } from '@/stores/open-set';
import { services } from '@/stores/services';
import { createSet, deleteSet, duplicateSet, renameSet } from '@/stores/sets';
import { exportBackup } from './backups';

export const promptForNewSet = () =>
  openPrompt({
    title: 'New sound set',
    label: 'Set name',
    confirm: 'Create',
    submit: createSet,
  });

const promptForName = (set: SetSummary) =>
  openPrompt({
    title: 'Rename set',
    label: 'Set name',
    initial: set.name,
    confirm: 'Save',
    submit: (name) => renameSet(set.id, name),
  });

async function confirmDelete(set: SetSummary) {
  const script = set.hasScript
    ? `, its script with ${countOf(set.pinCount, 'pin')}`
    : '';
  const agreed = await ask({
    title: 'Delete this set?',
    message: `"${set.name}" will go, with its ${countOf(set.cueCount, 'cue')}${script} and any audio that no other set uses. This cannot be undone.`,
    confirm: 'Delete set',
    danger: true,
  });
  if (agreed) await deleteSet(set.id);
}

export const openSetMenu = (set: SetSummary) =>
  openMenu('Sound set', set.name, [
    { name: 'Rename', icon: 'edit', onPress: () => promptForName(set) },
    {
      name: 'Duplicate',
      icon: 'content-copy',
      onPress: () => duplicateSet(set.id),
    },
    {
      name: 'Export backup',
      icon: 'ios-share',
      onPress: () => exportBackup(set),
    },
    {
      name: 'Delete',
      icon: 'delete-outline',
      danger: true,
      disabled: set.locked,
      hint: set.locked ? 'Unlock the show first.' : undefined,
      onPress: () => confirmDelete(set),
    },
  ]);

export async function openSampleShow() {
  await runTask(
    { title: 'Setting the stage', failedTitle: 'No sample show' },
    async (task) => {
      const { addSampleShow } = await import('@stagecue/storage/sample');
      await openSet(await addSampleShow(services.storage, task));
    },
  );
}
