import { usePalette } from '@stagecue/ui';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const count = (length: number) => Array.from({ length }, (_, index) => index);

// Boards run to a vanishing point above the box; cross lines crowd towards it.
const BOARDS = count(21).map(
  (n) => `M${50 + (n - 10) * 5} 0L${50 + (n - 10) * 20} 100`,
);
const CROSS_LINES = count(8).map((n) => `M0 ${(n / 7.4) ** 2 * 100}H100`);
const GRID = [...BOARDS, ...CROSS_LINES].join('');

/** It stands still, to spare the battery and the eye. */
export function StageFloor() {
  const { line } = usePalette();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0 bottom-0 h-2/5 opacity-50"
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Path
          d={GRID}
          stroke={line}
          strokeWidth={1}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
