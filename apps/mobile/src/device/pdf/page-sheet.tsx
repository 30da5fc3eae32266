import type { PageShape } from '@stagecue/models';
import { memo, useEffect, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { storedFile } from '../stored-file';
import { PAPER_COLOR } from './painting';
import { useLatest } from './use-latest';

/** The viewer reports the load, not the drawing that follows it. */
const DRAWING_MS = 350;

interface ViewerProps {
  path: string;
  onOutcome(outcome: Error | 'loaded'): void;
}

const noIndicator = () => <View />;

/** Its props never change, because on Android any change reloads the document. */
const Viewer = memo(function Viewer({ path, onOutcome }: ViewerProps) {
  return (
    <Pdf
      source={{ uri: storedFile(path).uri }}
      style={{ flex: 1, backgroundColor: PAPER_COLOR }}
      singlePage
      spacing={0}
      fitPolicy={0}
      minScale={1}
      maxScale={1}
      scrollEnabled={false}
      enableDoubleTapZoom={false}
      enableTextSelection={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      renderActivityIndicator={noIndicator}
      onLoadComplete={() => onOutcome('loaded')}
      onError={onOutcome}
    />
  );
});

interface PageSheetProps {
  path: string;
  /** In device pixels; fixed for the life of the sheet. */
  size: PageShape;
  /** The box that it is scaled into, in layout px. */
  box: PageShape;
  onDrawn(): void;
  onError(error: Error): void;
}

/** One drawing of a page, at one sharpness. */
export function PageSheet({
  path,
  size,
  box,
  onDrawn,
  onError,
}: PageSheetProps) {
  const [outcome, setOutcome] = useState<Error | 'loaded'>();
  const listeners = useLatest({ onDrawn, onError });

  useEffect(() => {
    if (!outcome) return;
    if (outcome !== 'loaded') return listeners.current.onError(outcome);
    const timer = setTimeout(() => listeners.current.onDrawn(), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [outcome, listeners]);

  const width = size.width / PixelRatio.get();
  const height = size.height / PixelRatio.get();
  return (
    <View
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        width,
        height,
        transformOrigin: 'left top',
        transform: [
          { scaleX: box.width / width },
          { scaleY: box.height / height },
        ],
      }}
    >
      <Viewer path={path} onOutcome={setOutcome} />
    </View>
  );
}
