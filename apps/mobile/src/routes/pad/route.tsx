import { FlashList } from '@shopify/flash-list';
import { countOf, isOnPad } from '@stagecue/models';
import {
  EmptyState,
  Eyebrow,
  IN_READING_ORDER,
  STEADY_TEXT_SCALE,
  useScrollGuard,
  useTextScale,
} from '@stagecue/ui';
import { useWindowDimensions, View } from 'react-native';
import { useReadyList } from '@/stores/readiness';
import { useCues } from '@/stores/show';
import { PadTile } from './components/pad-tile';

const TABLET_MIN_PX = 600;
const TILE_MIN_PX = { phone: 116, tablet: 170 };
const LARGE_TILE_PX = 150;
const CONTENT_STYLE = { paddingHorizontal: 4 };

export function PadRoute() {
  const cues = useCues().filter(isOnPad);
  const guard = useScrollGuard();
  const readyList = useReadyList();
  const { width } = useWindowDimensions();
  const scale = Math.min(useTextScale(), STEADY_TEXT_SCALE);
  const tileMinPx =
    width < TABLET_MIN_PX ? TILE_MIN_PX.phone * scale : TILE_MIN_PX.tablet;
  const columns = Math.max(2, Math.floor(width / tileMinPx));
  const large = width / columns >= LARGE_TILE_PX;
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
      <Eyebrow tight className="px-3 py-2">
        {countOf(cues.length, 'pad')}
      </Eyebrow>
      <FlashList
        {...IN_READING_ORDER}
        key={columns}
        data={cues}
        numColumns={columns}
        keyExtractor={(cue) => cue.id}
        renderItem={({ item }) => (
          <PadTile cue={item} guard={guard} large={large} />
        )}
        contentContainerStyle={CONTENT_STYLE}
        scrollEventThrottle={16}
        onScroll={guard.onScroll}
        {...readyList}
      />
    </View>
  );
}
