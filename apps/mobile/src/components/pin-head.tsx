import { type Cue, type Marker, PIN_TARGET_PX } from '@stagecue/models';
import { SWATCHES, Words } from '@stagecue/ui';
import clsx from 'clsx';
import { View } from 'react-native';

const CHARACTER_PX = 8;

/** A long cue number makes a wider pin, and so a wider target. */
export const pinWidth = (cue: Cue, action: Marker['action']) =>
  Math.max(
    PIN_TARGET_PX,
    cue.number.length * CHARACTER_PX + (action === 'stop' ? 24 : 12),
  );

interface PinHeadProps {
  cue: Cue;
  action: Marker['action'];
  /** Hollow and dashed, for a cue that has nothing to play. */
  hollow?: boolean;
}

/** Round to play, square to stop. */
export function PinHead({ cue, action, hollow }: PinHeadProps) {
  const color = SWATCHES[cue.color];
  return (
    <View
      className={clsx(
        'h-8 min-w-8 flex-row items-center justify-center gap-0.5 border-2 px-1',
        action === 'play' ? 'rounded-full' : 'rounded-sm',
        hollow ? 'border-stop border-dashed' : 'border-night',
      )}
      style={{ backgroundColor: hollow ? 'white' : color }}
    >
      {action === 'stop' && <View className="bg-night size-2.5" />}
      <Words
        tight
        maxFontSizeMultiplier={1}
        face="bold"
        tone="night"
        size={cue.number.length > 2 ? 'xs' : 'sm'}
      >
        {cue.number}
      </Words>
    </View>
  );
}
