import {
  framePage,
  type PageFrame,
  type PageView,
  type Script,
  type Size,
} from '@stagecue/models';
import { pagePath } from '@stagecue/storage';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { PagePainter, UNSEEN } from '@/device/pdf/page-painter';
import { reportUnpaintedPage, usePages } from '@/stores/script-pages';
import { useView } from '@/stores/view';

const SEEN = { opacity: 1, scale: 1 };

/** By a transform, because layout snaps to whole pixels and the zoom multiplies that slip under the pins. */
const centred = (
  size: Size,
  window: Size,
  { opacity, scale }: typeof SEEN,
) => ({
  ...size,
  left: 0,
  top: 0,
  opacity,
  transform: [
    { translateX: (window.width - size.width) / 2 },
    { translateY: (window.height - size.height) / 2 },
    { scale },
  ],
});

interface PageStackProps {
  script: Script;
  page: number;
  frame: PageFrame;
  zoom: number;
  live: SharedValue<PageView>;
}

/** The page, with its neighbours drawn ahead and unseen, so a turn only changes which one shows. */
export function PageStack({ script, page, frame, zoom, live }: PageStackProps) {
  const dimmed = useView((view) => view.dimmed);
  const revision = usePages((state) => state.revision);
  const transform = useAnimatedStyle(() => {
    const view = live.get();
    return {
      transform: [
        { translateX: view.x },
        { translateY: view.y },
        { scale: view.zoom },
      ],
    };
  });
  return (
    <Animated.View
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, transform]}
    >
      {[page - 1, page, page + 1].map((number) => {
        const shape = script.pageShapes[number - 1];
        if (!shape) return null;
        const path = pagePath(script.localPath, number);
        const size = framePage(shape, frame.window).page;
        const current = number === page;
        return (
          <View
            key={`${path} ${revision}`}
            testID={current ? 'script-page' : undefined}
            className="bg-paper absolute"
            style={centred(size, frame.window, current ? SEEN : UNSEEN)}
          >
            <PagePainter
              path={path}
              {...size}
              zoom={zoom}
              current={current}
              onError={(error) => current && reportUnpaintedPage(number, error)}
            />
            {dimmed && (
              <View className="bg-night absolute -inset-px opacity-55" />
            )}
          </View>
        );
      })}
    </Animated.View>
  );
}
