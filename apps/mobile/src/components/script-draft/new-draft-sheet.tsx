import {
  attempt,
  clamp,
  countOf,
  describeFailure,
  type PageShift,
  pinsInTray,
  pinsOnPages,
  replaceScript,
} from '@stagecue/models';
import type { ImportedScript } from '@stagecue/storage';
import { Button, Notice, useTwoPanes, Words } from '@stagecue/ui';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { currentShow } from '@/stores/show';
import { Sheet } from '../sheets/sheet';
import { useOnceAtATime } from '../sheets/use-once-at-a-time';
import { DraftPreview } from './draft-preview';
import { readShift, ShiftRow, type TypedShift } from './shift-rows';

interface NewDraftSheetProps {
  draft: ImportedScript;
  onConfirm(shifts: PageShift[]): Promise<void>;
  close(): void;
}

export function NewDraftSheet({ draft, onConfirm, close }: NewDraftSheetProps) {
  const [show] = useState(currentShow);
  const twoPanes = useTwoPanes();
  const oldCount = show.script?.pageCount ?? 0;
  const newCount = draft.file.pageCount;
  const blankRow = (key: number): TypedShift => ({
    key,
    change: newCount < oldCount ? 'removed' : 'inserted',
    count: '',
    afterPage: '',
  });
  const [rows, setRows] = useState([blankRow(0)]);
  const [turnedTo, setTurnedTo] = useState<number | null>(null);
  const [failure, setFailure] = useState<string>();
  useEffect(() => () => void draft.release(), [draft]);

  const read = rows.map((typed) => ({
    typed,
    ...readShift(typed, oldCount, newCount),
  }));
  const shifts = read.flatMap(({ shift }) => shift ?? []);
  const outcome = replaceScript(draft.file, '', shifts)(show);
  const pins = pinsOnPages(outcome);
  const oldPages = new Map(show.markers.map(({ id, page }) => [id, page]));
  const moved = pins.filter(({ id, page }) => oldPages.get(id) !== page);
  const waiting = pinsInTray(outcome).length;
  // The first pin that moves is the one worth checking.
  const page = clamp(turnedTo ?? (moved[0] ?? pins[0])?.page ?? 1, 1, newCount);

  const confirm = useOnceAtATime(async () => {
    const [error] = await attempt(() => onConfirm(shifts));
    if (error) setFailure(describeFailure(error));
    else close();
  });

  function changeRow(changed: TypedShift) {
    setRows(rows.map((row) => (row.key === changed.key ? changed : row)));
    setTurnedTo(null);
  }

  const footer = (
    <>
      {failure !== undefined && <Notice message={failure} />}
      <Words
        tight
        numberOfLines={3}
        role="status"
        size="xs"
        tone={waiting > 0 ? 'caution' : 'muted'}
      >
        {`Pins: ${pins.length - moved.length} stay, ${moved.length} move, ${waiting} wait in the tray.`}
      </Words>
      <Button
        name="Replace script"
        tone="main"
        disabled={shifts.length < rows.length}
        onPress={confirm}
      />
    </>
  );

  return (
    <Sheet
      title="New draft"
      subject={draft.file.fileName}
      size={twoPanes ? 'wide' : 'tall'}
      closesFromOutside={false}
      footer={footer}
      onClose={close}
    >
      <View className={twoPanes ? 'flex-row gap-6' : 'gap-3'}>
        <View className={twoPanes ? 'flex-1 gap-3' : 'gap-3'}>
          <Words face="bold">{`The old script has ${countOf(oldCount, 'page')}. The new one has ${countOf(newCount, 'page')}.`}</Words>
          {show.markers.length > 0 && (
            <>
              <Words tone="muted" size="xs">
                Say where pages were inserted or removed, and the pins after
                them shift to match.
              </Words>
              {read.map((row) => (
                <ShiftRow key={row.typed.key} {...row} onChange={changeRow} />
              ))}
              <Button
                name="Add another change"
                size="small"
                onPress={() => setRows([...rows, blankRow(rows.length)])}
              />
            </>
          )}
        </View>
        <View className={twoPanes ? 'flex-1' : undefined}>
          <DraftPreview
            file={draft.file}
            page={page}
            pins={pins}
            onTurn={setTurnedTo}
          />
        </View>
      </View>
    </Sheet>
  );
}
