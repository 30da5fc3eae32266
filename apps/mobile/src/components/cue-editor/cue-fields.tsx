import { CUE_COLORS, CUE_KINDS, foldText, LIMITS } from '@stagecue/models';
import {
  Card,
  Choice,
  Eyebrow,
  Field,
  FieldRow,
  SliderField,
  SwatchChoice,
  Toggle,
  Words,
} from '@stagecue/ui';
import { View } from 'react-native';
import { useCues } from '@/stores/show';
import type { CueFormState } from './use-cue-form';

const FADE = { unit: 'seconds', max: LIMITS.fadeSec, step: 0.1 };
const SLIDERS = [
  { key: 'volume', label: 'Volume', unit: '%', max: 100, step: 1 },
  { key: 'fadeInSec', label: 'Fade in', ...FADE },
  { key: 'fadeOutSec', label: 'Fade out', ...FADE },
] as const;

const FIELD_WORDS = {
  number: 'number',
  name: 'name',
  volume: 'volume',
  fadeInSec: 'fade in',
  fadeOutSec: 'fade out',
  notes: 'notes',
};

/** For beside Save, from where the faulty fields may be out of view. */
export const nameFaults = (errors: CueFormState['errors']) =>
  Object.entries(FIELD_WORDS)
    .filter(([key]) => key in errors)
    .map(([, word]) => word)
    .join(', ');

export function NameFields({
  cueId,
  state: { form, errors, change },
}: {
  cueId: string;
  state: CueFormState;
}) {
  const number = foldText(form.number);
  const twin = useCues().find(
    (cue) => cue.id !== cueId && foldText(cue.number) === number,
  );
  return (
    <View className="gap-1.5">
      <FieldRow>
        <Field
          label="Cue number"
          share={2}
          autoCapitalize="none"
          autoCorrect={false}
          value={form.number}
          error={errors.number}
          onChangeText={(number) => change({ number })}
        />
        <Field
          label="Cue name"
          share={3}
          value={form.name}
          error={errors.name}
          onChangeText={(name) => change({ name })}
        />
      </FieldRow>
      {twin && (
        <Words
          role="status"
          tone="caution"
          size="xs"
        >{`"${twin.name}" is already cue ${twin.number}. A duplicate number is allowed.`}</Words>
      )}
    </View>
  );
}

export function SettingFields({
  state: { form, levels, errors, change },
}: {
  state: CueFormState;
}) {
  return (
    <>
      <View className="gap-1.5">
        <Eyebrow aria-hidden>Kind</Eyebrow>
        <Choice
          label="Kind"
          options={CUE_KINDS}
          value={form.kind}
          onChange={(kind) => change({ kind })}
        />
      </View>
      <View className="gap-1.5">
        <Eyebrow aria-hidden>Colour</Eyebrow>
        <SwatchChoice
          label="Colour"
          options={CUE_COLORS}
          value={form.color}
          onChange={(color) => change({ color })}
        />
      </View>
      <Card>
        {SLIDERS.map(({ key, ...slider }) => (
          <SliderField
            key={key}
            {...slider}
            text={form[key]}
            value={levels[key]}
            error={errors[key]}
            onChangeText={(text) => change({ [key]: text })}
          />
        ))}
      </Card>
      <Card>
        <Toggle
          label="Loop"
          hint="Repeats until it is stopped."
          on={form.loop}
          onChange={(loop) => change({ loop })}
        />
        <Toggle
          label="Show on pad"
          hint="SE cues are always there."
          on={form.onPad}
          onChange={(onPad) => change({ onPad })}
        />
      </Card>
      <Field
        label="Notes"
        multiline
        placeholder="The line or move to go on"
        value={form.notes}
        error={errors.notes}
        onChangeText={(notes) => change({ notes })}
      />
    </>
  );
}
