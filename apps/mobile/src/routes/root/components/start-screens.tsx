import { isDiskFull, Refusal, STORAGE_FULL } from '@stagecue/models';
import { DamagedDatabase } from '@stagecue/storage';
import { Button, EmptyState } from '@stagecue/ui';
import { View } from 'react-native';
import { ask } from '@/components/sheets/ask';
import { SheetHost } from '@/components/sheets/sheet-host';
import { startAfresh, startUp } from '@/start-up';

export function OpenElsewhere() {
  return (
    <View role="main" className="flex-1">
      <EmptyState
        isError
        alone
        icon="tab"
        title="Open in another tab"
        message="Stage Sound Cue is open elsewhere in this browser. Close it there and this tab takes over."
      />
    </View>
  );
}

async function confirmFreshStart() {
  const agreed = await ask({
    title: 'Start with no sets?',
    message:
      'The damaged database is set aside and its audio files and scripts move to the recovery folder. Nothing is deleted. You can then import your backups.',
    confirm: 'Set it aside',
    danger: true,
  });
  if (agreed) await startAfresh();
}

function explain(failure: Error) {
  if (failure instanceof Refusal) return failure.message;
  return isDiskFull(failure)
    ? STORAGE_FULL
    : `Nothing has been changed or removed. (${failure.message})`;
}

export function StartFailure({ failure }: { failure: Error }) {
  return (
    <View role="main" className="flex-1">
      <SheetHost>
        <EmptyState
          isError
          alone
          icon="error-outline"
          title="Your sets can't be opened"
          message={explain(failure)}
        >
          <Button name="Try again" tone="main" onPress={startUp} />
          {failure instanceof DamagedDatabase && (
            <Button name="Start with no sets" onPress={confirmFreshStart} />
          )}
        </EmptyState>
      </SheetHost>
    </View>
  );
}
