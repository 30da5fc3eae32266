import { attemptSync, numberField, type PageShift } from '@stagecue/models';
import { Card, Choice, Field, FieldRow } from '@stagecue/ui';

const CHANGES = ['inserted', 'removed'] as const;

export interface TypedShift {
  key: number;
  change: (typeof CHANGES)[number];
  count: string;
  afterPage: string;
}

function wholeNumber(typed: string, max: number) {
  const rule = `Enter a whole number from 0 to ${max}.`;
  return attemptSync(() =>
    numberField(rule, 0, max).integer(rule).validateSync(typed),
  );
}

/** A row with no page count changes nothing. */
export function readShift(
  typed: TypedShift,
  oldPageCount: number,
  newPageCount: number,
) {
  const inserted = typed.change === 'inserted';
  const [countError, count] = wholeNumber(
    typed.count.trim() || '0',
    inserted ? newPageCount : oldPageCount,
  );
  const [afterError, afterPage] = wholeNumber(
    count ? typed.afterPage : '0',
    oldPageCount,
  );
  const shift: PageShift | null =
    countError || afterError
      ? null
      : { afterPage, by: inserted ? count : -count };
  return {
    shift,
    countError: countError?.message,
    afterError: afterError?.message,
  };
}

interface ShiftRowProps extends ReturnType<typeof readShift> {
  typed: TypedShift;
  onChange(typed: TypedShift): void;
}

export function ShiftRow({
  typed,
  countError,
  afterError,
  onChange,
}: ShiftRowProps) {
  return (
    <Card>
      <Choice
        label="What happened to the pages"
        options={CHANGES}
        value={typed.change}
        onChange={(change) => onChange({ ...typed, change })}
      />
      <FieldRow>
        <Field
          label="How many pages"
          share={1}
          inputMode="numeric"
          placeholder="0"
          value={typed.count}
          error={countError}
          onChangeText={(count) => onChange({ ...typed, count })}
        />
        <Field
          label="After old page"
          share={1}
          inputMode="numeric"
          value={typed.afterPage}
          error={afterError}
          onChangeText={(afterPage) => onChange({ ...typed, afterPage })}
        />
      </FieldRow>
    </Card>
  );
}
