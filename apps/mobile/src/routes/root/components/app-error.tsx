import { Button } from '@stagecue/ui';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { ScreenError } from '@/components/screen-error';
import { StopAllButton } from '@/components/stop-all-button';
import { closeSet } from '@/stores/open-set';
import { closeAllSheets } from '@/stores/sheets';
import { useVoices } from '@/stores/voices';

/** The last resort, when even the workspace's header has failed. */
export function AppError(props: FallbackProps) {
  const sounding = useVoices(({ voices }) => voices.length > 0);
  // The sheet may be what threw.
  useEffect(closeAllSheets, []);
  return (
    <View role="main" className="flex-1">
      <View className="flex-row items-center justify-between px-2 py-1">
        <Button
          name="All sets"
          size="small"
          disabled={sounding}
          onPress={() => closeSet().then(props.resetErrorBoundary)}
        />
        <StopAllButton />
      </View>
      <ScreenError alone {...props} />
    </View>
  );
}
