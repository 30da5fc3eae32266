import { FlashList } from '@shopify/flash-list';
import { cueLabel, type Marker, pinsInTray } from '@stagecue/models';
import {
  Button,
  IconButton,
  IN_READING_ORDER,
  useCramped,
  Words,
} from '@stagecue/ui';
import clsx from 'clsx';
import { View } from 'react-native';
import { PinHead } from '@/components/pin-head';
import { Sheet } from '@/components/sheets/sheet';
import { placeAgain, removePin, usePage } from '@/stores/script';
import { openSheet } from '@/stores/sheets';
import { useCuesById, usePinned, usePinsByPage } from '../use-pins';
import { openPinMover } from './pin-mover-sheet';

interface PinsSheetProps {
  of: 'page' | 'tray';
  close(): void;
}

function PinsSheet({ of, close }: PinsSheetProps) {
  const page = usePage();
  const cramped = useCramped();
  const cues = useCuesById();
  const onPage = usePinsByPage().get(page) ?? [];
  const inTray = pinsInTray(usePinned());
  const pins = of === 'page' ? onPage : inTray;
  // Closed first, so the page and the Undo are in view.
  const closing = (act: () => unknown) => () => {
    close();
    act();
  };

  function renderPin({ item: pin }: { item: Marker }) {
    const cue = cues.get(pin.cueId);
    if (!cue) return null;
    const what = `${pin.action === 'stop' ? 'stop ' : ''}pin of ${cueLabel(cue)}`;
    return (
      <View className="border-line bg-card mb-2 min-h-18 flex-row flex-wrap content-center items-center justify-end gap-2 rounded-2xl border p-2">
        <View
          className={clsx(
            'flex-row items-center gap-2',
            cramped ? 'w-full' : 'flex-1',
          )}
        >
          <PinHead cue={cue} action={pin.action} />
          <View className="flex-1">
            <Words steady face="bold" numberOfLines={2}>
              {cue.name}
            </Words>
            {of === 'tray' && (
              <Words
                steady
                tone="muted"
                size="xs"
              >{`Was on page ${pin.page}`}</Words>
            )}
          </View>
        </View>
        {of === 'tray' && (
          <Button
            name={`Place ${what} again`}
            label="Place"
            tone="main"
            size="small"
            onPress={closing(() => placeAgain(pin))}
          />
        )}
        {of === 'page' && (
          <Button
            name={`Move ${what}`}
            label="Move"
            size="small"
            onPress={() => openPinMover(pin, cue)}
          />
        )}
        <IconButton
          name={`Delete ${what}`}
          icon="delete-outline"
          tone="danger"
          onPress={closing(() => removePin(pin))}
        />
      </View>
    );
  }

  const heading =
    of === 'page'
      ? { title: 'Pins', subject: `Page ${page}` }
      : { title: 'Tray', subject: 'Their pages are not in this draft.' };
  return (
    <Sheet {...heading} closeLabel="Close" size="list" onClose={close}>
      {pins.length === 0 && <Words tone="muted">There are no pins here.</Words>}
      <FlashList
        {...IN_READING_ORDER}
        data={pins}
        keyExtractor={(pin) => pin.id}
        renderItem={renderPin}
      />
    </Sheet>
  );
}

export const openPins = (of: PinsSheetProps['of']) =>
  openSheet((close) => <PinsSheet of={of} close={close} />);
