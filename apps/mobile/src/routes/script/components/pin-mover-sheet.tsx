import {
  attemptSync,
  type Cue,
  cueLabel,
  type Marker,
  numberField,
} from '@stagecue/models';
import { Button, Field, FieldRow } from '@stagecue/ui';
import { useState } from 'react';
import { Sheet } from '@/components/sheets/sheet';
import { useOnceAtATime } from '@/components/sheets/use-once-at-a-time';
import { movePin, turnTo } from '@/stores/script';
import { closeAllSheets, openSheet } from '@/stores/sheets';
import { currentShow } from '@/stores/show';

const PERCENT = numberField('Enter 0 to 100.', 0, 100);
const asPercent = (fraction: number) =>
  String(Number((fraction * 100).toFixed(1)));

interface PinMoverProps {
  pin: Marker;
  cue: Cue;
  close(): void;
}

/** Moves a pin to another page, or without a gesture. */
function PinMover({ pin, cue, close }: PinMoverProps) {
  const [typed, setTyped] = useState({
    page: String(pin.page),
    x: asPercent(pin.x),
    y: asPercent(pin.y),
  });
  const pageCount = currentShow().script?.pageCount ?? 1;
  const pageRule = `Enter 1 to ${pageCount}.`;
  const [pageError, page] = attemptSync(() =>
    numberField(pageRule, 1, pageCount)
      .integer(pageRule)
      .validateSync(typed.page),
  );
  const [xError, x] = attemptSync(() => PERCENT.validateSync(typed.x));
  const [yError, y] = attemptSync(() => PERCENT.validateSync(typed.y));

  const move = useOnceAtATime(async () => {
    if (pageError || xError || yError) return;
    const moved = await movePin(pin, { page, x: x / 100, y: y / 100 });
    closeAllSheets();
    if (moved) turnTo(page);
  });

  const field = (key: keyof typeof typed, error: Error | null) => ({
    value: typed[key],
    error: error?.message,
    selectTextOnFocus: true,
    share: 1,
    onChangeText: (text: string) => setTyped({ ...typed, [key]: text }),
    onSubmitEditing: move,
  });
  return (
    <Sheet
      title="Move pin"
      subject={cueLabel(cue)}
      footer={<Button name="Move" tone="main" onPress={move} />}
      onClose={close}
    >
      <FieldRow>
        <Field
          label="To page"
          inputMode="numeric"
          autoFocus
          {...field('page', pageError)}
        />
        <Field label="Across %" inputMode="decimal" {...field('x', xError)} />
        <Field label="Down %" inputMode="decimal" {...field('y', yError)} />
      </FieldRow>
    </Sheet>
  );
}

export const openPinMover = (pin: Marker, cue: Cue) =>
  openSheet((close) => <PinMover pin={pin} cue={cue} close={close} />);
