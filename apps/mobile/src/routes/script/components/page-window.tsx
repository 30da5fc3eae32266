import {
  clamp,
  framePage,
  type Marker,
  type Point,
  type Script,
  type Size,
} from '@stagecue/models';
import { TouchSurface } from '@stagecue/ui';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { tick } from '@/device/haptics';
import { setCuesInView } from '@/stores/readiness';
import {
  firePin,
  movePin,
  placeChosenCue,
  removePin,
  turnBy,
  usePage,
} from '@/stores/script';
import { useLocked } from '@/stores/show';
import { layOutPins, pinAt } from '../lay-out-pins';
import { createPageGestures, type PageScene } from '../page-gestures';
import { usePageView } from '../use-page-view';
import { useCuesById, usePinsByPage } from '../use-pins';
import { PageKeys } from './page-keys';
import { PageStack } from './page-stack';
import { Pin } from './pin';
import { PlaceHere } from './place-here';

const NO_PINS: Marker[] = [];
const ON_POINT = { x: 0, y: 0 };

function MeasuredWindow({ script, window }: { script: Script; window: Size }) {
  const page = usePage();
  const locked = useLocked();
  const shape = script.pageShapes[page - 1] ?? window;
  const frame = useMemo(() => framePage(shape, window), [shape, window]);
  const { live, zoom, view, look, settle, wheelZoom } = usePageView(
    frame,
    page,
  );
  const pinsByPage = usePinsByPage();
  const cues = useCuesById();
  const pins = layOutPins(pinsByPage.get(page) ?? NO_PINS, cues, frame, zoom);
  const [dragged, setDragged] = useState<(Point & { id: string }) | null>(null);

  useEffect(() => {
    const near = [page, page + 1].flatMap((each) => pinsByPage.get(each) ?? []);
    setCuesInView(
      'pins',
      near.filter(({ action }) => action === 'play').map(({ cueId }) => cueId),
    );
    return () => setCuesInView('pins', []);
  }, [pinsByPage, page]);

  const scene: PageScene = {
    locked,
    frame,
    view,
    look,
    settle,
    pinAt: (point) => pinAt(pins, point, view(), frame),
    turn: turnBy,
    tapPage: placeChosenCue,
    tapPin: firePin,
    holdPin(pin) {
      tick();
      removePin(pin);
    },
    dragPin: ({ id }, { x, y }) =>
      setDragged({ id, x: clamp(x, 0, 1), y: clamp(y, 0, 1) }),
    async dropPin(pin, spot) {
      // It stays under the finger until the move is stored.
      if (spot) await movePin(pin, spot);
      setDragged(null);
    },
  };
  const latestScene = useRef(scene);
  useLayoutEffect(() => {
    latestScene.current = scene;
  });
  const [gestures] = useState(() =>
    createPageGestures(() => latestScene.current),
  );
  useEffect(() => gestures.dispose, [gestures]);

  return (
    <TouchSurface
      testID="script-window"
      className="flex-1 overflow-hidden"
      onTouch={gestures.follow}
      onWheelZoom={wheelZoom}
    >
      <PageStack
        script={script}
        page={page}
        frame={frame}
        zoom={zoom}
        live={live}
      />
      <PageKeys frame={frame} />
      <PlaceHere view={view} frame={frame} />
      {pins.map((laidOut) => {
        const moved = dragged?.id === laidOut.pin.id && {
          spot: dragged,
          aside: ON_POINT,
        };
        return (
          <Pin
            key={laidOut.pin.id}
            {...laidOut}
            spot={laidOut.pin}
            {...moved}
            frame={frame}
            live={live}
            editable={!locked}
          />
        );
      })}
    </TouchSurface>
  );
}

export function PageWindow({ script }: { script: Script }) {
  const [window, setWindow] = useState<Size>();
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setWindow({ width: layout.width, height: layout.height })
      }
    >
      {window && <MeasuredWindow script={script} window={window} />}
    </View>
  );
}
