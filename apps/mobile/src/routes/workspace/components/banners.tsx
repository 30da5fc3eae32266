import { Button, Column, IconButton, Notice } from '@stagecue/ui';
import { View } from 'react-native';
import { dismissFailures, resume, useVoices } from '@/stores/voices';

const FAILURES_SHOWN = 2;

function summarise(failures: readonly string[]) {
  const more = failures.length - FAILURES_SHOWN;
  return [
    ...failures.slice(0, FAILURES_SHOWN),
    ...(more > 0 ? [`And ${more} more. Run the check to see them all.`] : []),
  ].join('\n');
}

/** They lie over the top of the tab, because nothing that fires sound may move. */
export function Banners() {
  const interrupted = useVoices((state) => state.interrupted);
  const failures = useVoices((state) => state.failures);
  if (!interrupted && failures.length === 0) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 px-2">
      <Column className="gap-1">
        {interrupted && (
          <Notice tone="caution" message="Sound was interrupted and is paused.">
            <Button name="Resume" tone="main" size="small" onPress={resume} />
          </Notice>
        )}
        {failures.length > 0 && (
          <Notice message={summarise(failures)}>
            <IconButton
              name="Dismiss error"
              icon="close"
              tone="bare"
              onPress={dismissFailures}
            />
          </Notice>
        )}
      </Column>
    </View>
  );
}
