import type { SetView } from '@stagecue/storage';
import { Icon, type IconName, Press, useCramped, Words } from '@stagecue/ui';
import clsx from 'clsx';
import { View } from 'react-native';
import { useSheetOpen } from '@/stores/sheets';
import { changeView, useView } from '@/stores/view';

const TABS: { tab: SetView['tab']; name: string; icon: IconName }[] = [
  { tab: 'list', name: 'List', icon: 'format-list-numbered' },
  { tab: 'pad', name: 'Pad', icon: 'grid-view' },
  { tab: 'live', name: 'Live', icon: 'play-circle-outline' },
  { tab: 'script', name: 'Script', icon: 'description' },
  { tab: 'check', name: 'Check', icon: 'fact-check' },
];

export function TabBar() {
  const current = useView((view) => view.tab);
  const busy = useSheetOpen();
  const cramped = useCramped();
  return (
    <View role="navigation" className="items-center px-2 pb-1.5">
      <View
        role="tablist"
        className="border-line bg-card w-full max-w-120 flex-row rounded-full border p-1"
      >
        {TABS.map(({ tab, name, icon }) => (
          <Press
            key={tab}
            name={name}
            role="tab"
            aria-selected={tab === current}
            disabled={busy}
            onPress={() => changeView({ tab })}
            className={clsx(
              'h-12 flex-1 items-center justify-center rounded-full',
              tab === current ? 'bg-action-tint' : 'bg-card',
            )}
          >
            <Icon
              name={icon}
              size={20}
              tone={tab === current ? 'actionInk' : 'muted'}
            />
            <Words
              tight
              maxFontSizeMultiplier={cramped ? 1 : undefined}
              face="display"
              size="sm"
              tone={tab === current ? 'actionInk' : 'muted'}
            >
              {name}
            </Words>
          </Press>
        ))}
      </View>
    </View>
  );
}
