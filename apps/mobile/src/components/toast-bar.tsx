import { Button, Column, IconButton, Notice } from '@stagecue/ui';
import clsx from 'clsx';
import { View } from 'react-native';
import { endToast, undoToast, useToast } from '@/stores/toast';

export function ToastBar({ edge }: { edge: 'top' | 'bottom' }) {
  const toast = useToast((state) => state.toast);
  if (!toast || toast.quiet) return null;
  return (
    <View
      pointerEvents="box-none"
      className={clsx(
        'absolute inset-x-0 px-2',
        edge === 'top' ? 'top-1' : 'bottom-1',
      )}
    >
      <Column>
        <Notice tone={toast.tone} message={toast.message}>
          {toast.undo && (
            <Button name="Undo" tone="live" size="small" onPress={undoToast} />
          )}
          <IconButton
            name="Dismiss message"
            icon="close"
            tone="bare"
            onPress={endToast}
          />
        </Notice>
      </Column>
    </View>
  );
}
