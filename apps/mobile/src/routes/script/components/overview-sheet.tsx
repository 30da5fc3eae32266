import { FlashList } from '@shopify/flash-list';
import type { Script } from '@stagecue/models';
import { IN_READING_ORDER, Press, Words } from '@stagecue/ui';
import clsx from 'clsx';
import { useWindowDimensions, View } from 'react-native';
import { PinHead } from '@/components/pin-head';
import { Sheet } from '@/components/sheets/sheet';
import { turnTo, usePage } from '@/stores/script';
import { openSheet } from '@/stores/sheets';
import { useCuesById, usePinsByPage } from '../use-pins';

const TILE_MIN_PX = 120;
const MOST_COLUMNS = 5;

function OverviewSheet({ script, close }: { script: Script; close(): void }) {
  const current = usePage();
  const pinsByPage = usePinsByPage();
  const cues = useCuesById();
  const columns = Math.min(
    MOST_COLUMNS,
    Math.floor(useWindowDimensions().width / TILE_MIN_PX),
  );

  function renderPage({ item: page }: { item: number }) {
    const pins = (pinsByPage.get(page) ?? []).flatMap((pin) => {
      const cue = cues.get(pin.cueId);
      return cue ? [{ pin, cue }] : [];
    });
    const contents = pins
      .map(
        ({ pin, cue }) =>
          `${pin.action === 'stop' ? 'stop' : 'cue'} ${cue.number}`,
      )
      .join(', ');
    return (
      <Press
        name={`Page ${page}: ${contents || 'no cues'}`}
        onPress={() => {
          close();
          turnTo(page);
        }}
        className={clsx(
          'm-1 min-h-22 grow gap-1.5 rounded-xl border p-2',
          page === current ? 'border-live bg-live-tint' : 'border-line bg-card',
        )}
      >
        <Words tight face="bold" tone={page === current ? 'live' : 'muted'}>
          {page === current ? `${page} · here` : page}
        </Words>
        <View className="flex-row flex-wrap gap-1">
          {pins.map(({ pin, cue }) => (
            <PinHead key={pin.id} cue={cue} action={pin.action} />
          ))}
        </View>
      </Press>
    );
  }

  return (
    <Sheet
      title="Pages"
      subject={script.fileName}
      closeLabel="Close"
      size="list"
      onClose={close}
    >
      <FlashList
        {...IN_READING_ORDER}
        key={columns}
        data={script.pageShapes.map((_, index) => index + 1)}
        numColumns={columns}
        initialScrollIndex={
          current > columns * 2 ? current - 1 - columns : undefined
        }
        keyExtractor={String}
        renderItem={renderPage}
      />
    </Sheet>
  );
}

export const openOverview = (script: Script) =>
  openSheet((close) => <OverviewSheet script={script} close={close} />);
