import { Button, IconButton, Notice, ProgressBar, Words } from '@stagecue/ui';
import { View } from 'react-native';
import { dismissImportFailures, useImport } from '@/stores/imports';

export function ImportStatus() {
  const { running, failures = [] } = useImport();
  if (running) {
    const current = Math.min(
      running.total,
      Math.floor(running.fraction * running.total) + 1,
    );
    return (
      <View className="border-line bg-card mx-2 mt-1 flex-row items-center gap-3 rounded-2xl border py-1 pr-1 pl-4">
        <View className="flex-1 gap-1.5">
          <Words
            tight
            size="xs"
          >{`Importing ${current} of ${running.total}`}</Words>
          <ProgressBar label="Importing" fraction={running.fraction} />
        </View>
        <Button
          name="Cancel import"
          label="Cancel"
          size="small"
          onPress={running.cancel}
        />
      </View>
    );
  }
  if (failures.length === 0) return null;
  return (
    <View className="px-2 pt-1">
      <Notice
        message={failures
          .map(({ fileName, cause }) => `${fileName}: ${cause}`)
          .join('\n\n')}
      >
        <IconButton
          name="Dismiss import errors"
          icon="close"
          tone="bare"
          className="self-start"
          onPress={dismissImportFailures}
        />
      </Notice>
    </View>
  );
}
