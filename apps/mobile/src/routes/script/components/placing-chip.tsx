import { type Cue, cueLabel } from '@stagecue/models';
import { Press, Words } from '@stagecue/ui';
import clsx from 'clsx';
import { View } from 'react-native';
import { PinHead } from '@/components/pin-head';
import { chooseCue } from '@/stores/script';
import { TurnToCue } from './cue-pane';

interface PlacingChipProps {
  cue: Cue;
  layout: 'bar' | 'pane';
  chosen: boolean;
  page?: number;
  stray: boolean;
}

function statusOf({ chosen, page, stray }: PlacingChipProps) {
  if (stray) return { word: 'Out of order', tone: 'caution' } as const;
  if (chosen) return { word: 'Chosen', tone: 'actionInk' } as const;
  return {
    word: page === undefined ? 'Not placed' : 'Placed',
    tone: 'muted',
  } as const;
}

export function PlacingChip(props: PlacingChipProps) {
  const { cue, layout, chosen, page } = props;
  const { word, tone } = statusOf(props);
  return (
    <View className={layout === 'bar' ? 'w-50 pt-1 pl-2' : 'px-2 py-1'}>
      <View
        className={clsx(
          'h-14 flex-row rounded-xl border-2',
          chosen ? 'border-action bg-action-tint' : 'border-line bg-card',
        )}
      >
        <Press
          name={`Place cue ${cueLabel(cue)}`}
          accessibilityHint={word}
          onPress={() => chooseCue(cue)}
          className="flex-1 flex-row items-center gap-1.5 px-1.5"
        >
          <PinHead cue={cue} action="play" />
          <View className="flex-1">
            <Words tight face="bold" size="xs">
              {cue.name}
            </Words>
            <Words tight size="2xs" tone={tone}>
              {word}
            </Words>
          </View>
        </Press>
        {page !== undefined && <TurnToCue cue={cue} page={page} />}
      </View>
    </View>
  );
}
