import {
  cueLabel,
  framePage,
  type Marker,
  type ScriptFile,
} from '@stagecue/models';
import { pagePath } from '@stagecue/storage';
import { IconButton, Notice, Words } from '@stagecue/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { PagePainter } from '@/device/pdf/page-painter';
import { findCue } from '@/stores/show';
import { PinHead } from '../pin-head';

const PREVIEW_HEIGHT_PX = 380;

interface DraftPreviewProps {
  file: ScriptFile;
  page: number;
  pins: readonly Marker[];
  onTurn(page: number): void;
}

/** A page of the new draft with the pins as they would stand. */
export function DraftPreview({ file, page, pins, onTurn }: DraftPreviewProps) {
  const [width, setWidth] = useState(0);
  const [failedPage, setFailedPage] = useState<number>();
  const shape = file.pageShapes[page - 1];
  const size =
    shape &&
    width > 0 &&
    framePage(shape, { width, height: PREVIEW_HEIGHT_PX }).page;
  return (
    <View
      className="gap-2"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View className="flex-row items-center gap-2">
        <IconButton
          name="Previous page"
          icon="chevron-left"
          disabled={page <= 1}
          onPress={() => onTurn(page - 1)}
        />
        <Words
          steady
          className="flex-1 text-center"
        >{`New page ${page} of ${file.pageCount}`}</Words>
        <IconButton
          name="Next page"
          icon="chevron-right"
          disabled={page >= file.pageCount}
          onPress={() => onTurn(page + 1)}
        />
      </View>
      {failedPage === page && <Notice message="This page can't be shown." />}
      {size && (
        <View testID="draft-page" className="bg-paper self-center" style={size}>
          <PagePainter
            key={page}
            path={pagePath(file.localPath, page)}
            {...size}
            zoom={1}
            current
            onError={() => setFailedPage(page)}
          />
          {pins.map((pin) => {
            const cue = pin.page === page && findCue(pin.cueId);
            if (!cue) return null;
            return (
              <View
                key={pin.id}
                accessible
                role="img"
                aria-label={`Cue ${cueLabel(cue)}`}
                className="absolute -mt-6 -ml-12 h-12 w-24 items-center justify-center"
                style={{ left: pin.x * size.width, top: pin.y * size.height }}
              >
                <PinHead cue={cue} action={pin.action} />
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}
