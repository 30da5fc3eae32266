import { Heading, IconButton, useCramped } from '@stagecue/ui';
import { View } from 'react-native';
import { StopAllButton } from '@/components/stop-all-button';
import { useSheetOpen } from '@/stores/sheets';
import { useShow } from '@/stores/show';
import { leaveSet } from '../leave-set';
import { LockToggle } from './lock-toggle';

export function Header() {
  const name = useShow(({ show }) => show.set.name);
  // Leaving or locking under an open editor would lose what was typed.
  const busy = useSheetOpen();
  const cramped = useCramped();
  return (
    <View role="banner" className="h-15 flex-row items-center gap-2 pr-2">
      <IconButton
        name="All sets"
        icon="arrow-back-ios-new"
        tone="bare"
        disabled={busy}
        onPress={leaveSet}
      />
      <Heading
        aria-level={1}
        tight
        face="bold"
        size={cramped ? 'sm' : 'base'}
        numberOfLines={cramped ? 1 : 2}
        className="-ml-2 flex-1"
      >
        {name}
      </Heading>
      <LockToggle disabled={busy} />
      <StopAllButton />
    </View>
  );
}
