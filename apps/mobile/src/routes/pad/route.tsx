import { FlashList } from '@shopify/flash-list';
import { countOf, isOnPad } from '@stagecue/models';
import { EmptyState, Eyebrow, useScrollGuard } from '@stagecue/ui';
import { useWindowDimensions, View } from 'react-native';
import { useReadyList } from '@/stores/readiness';
import { useCues } from '@/stores/show';
import { PadTile } from './components/pad-tile';

const TABLET_MIN_PX = 600;
const TILE_MIN_PX = { phone: 116, tablet: 170 };
const CONTENT_STYLE = { paddingHorizontal: 4 };

export function PadRoute() {
  const cues = useCues().filter(isOnPad);
  const guard = useScrollGuard();
  const readyList = useReadyList();
  const { width } = useWindowDimensions();
  const columns = Math.max(
    2,
    Math.floor(width / TILE_MIN_PX[width < TABLET_MIN_PX ? 'phone' : 'tablet']),
  );
  if (cues.length === 0) {
    return (
      <EmptyState
        icon="grid-view"
        title="No pads yet"
        message='Every SE cue gets a pad. For another cue, turn on "Show on pad" in its editor.'
      />
    );
  }
  return (
    <View className="flex-1">
      <Eyebrow className="px-3 py-2">{countOf(cues.length, 'pad')}</Eyebrow>
      <FlashList
        key={columns}
        data={cues}
        numColumns={columns}
        keyExtractor={(cue) => cue.id}
        renderItem={({ item }) => <PadTile cue={item} guard={guard} />}
        contentContainerStyle={CONTENT_STYLE}
        scrollEventThrottle={16}
        onScroll={guard.onScroll}
        {...readyList}
      />
    </View>
  );
}
