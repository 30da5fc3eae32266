import { countOf } from '@stagecue/models';
import type { SetSummary } from '@stagecue/storage';
import { chooseFiles } from '@/components/choose-files';
import { ask } from '@/components/sheets/ask';
import { runTask } from '@/components/sheets/run-task';
import { shareBackup } from '@/device/share';
import { services } from '@/stores/services';
import { openSheet } from '@/stores/sheets';
import { reportingFailure } from '@/stores/toast';
import { version } from '../../../package.json';
import { RestoreSheet } from './components/restore-sheet';

const mayOmit = (items: string[]) =>
  ask({
    title: 'Files are missing',
    message: `The file of ${countOf(items.length, 'item')} is missing or damaged:\n\n${items.join('\n')}\n\nThe backup can go on without, and each restores as missing its file.`,
    confirm: 'Export without them',
  });

export async function exportBackup(set: SetSummary) {
  const backup = await runTask(
    {
      title: 'Exporting backup',
      failedTitle: 'No backup made',
      subject: set.name,
    },
    (task) =>
      services.storage.exportBackup(set.id, {
        ...task,
        appVersion: version,
        mayOmit,
      }),
  );
  if (backup)
    await reportingFailure(() => shareBackup(backup.path, backup.fileName));
}

export async function importBackup() {
  const [picked] = await chooseFiles('backup');
  if (!picked) return;
  const backup = await runTask(
    {
      title: 'Reading backup',
      failedTitle: 'Backup refused',
      subject: picked.name,
    },
    (task) => services.storage.openBackup(picked, task),
  );
  if (backup)
    openSheet((close) => <RestoreSheet backup={backup} close={close} />);
}
