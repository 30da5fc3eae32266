import {
  attemptSync,
  type CueKind,
  type CueSettings,
  clamp,
  cueSettingsSchema,
  kindDefaults,
  LIMITS,
  parseTypedNumber,
} from '@stagecue/models';
import { useState } from 'react';
import { ValidationError } from 'yup';

/** Numbers stay as typed until they are saved. */
type CueForm = {
  [Key in keyof CueSettings]: CueSettings[Key] extends number
    ? string
    : CueSettings[Key];
};
type FormErrors = Partial<Record<keyof CueForm, string>>;

const asTyped = (settings: CueSettings): CueForm => ({
  ...settings,
  volume: String(settings.volume),
  fadeInSec: String(settings.fadeInSec),
  fadeOutSec: String(settings.fadeOutSec),
});

const nearest = (typed: string, max: number) =>
  clamp(parseTypedNumber(typed) || 0, 0, max);

function validate(form: CueForm) {
  // An emptied fade field means no fade.
  const filled = {
    ...form,
    fadeInSec: form.fadeInSec.trim() || '0',
    fadeOutSec: form.fadeOutSec.trim() || '0',
  };
  const [error, settings] = attemptSync(() =>
    cueSettingsSchema.validateSync(filled, {
      abortEarly: false,
      stripUnknown: true,
    }),
  );
  const faults = error instanceof ValidationError ? error.inner : [];
  const errors: FormErrors = Object.fromEntries(
    faults.map(({ path, message }) => [path, message]),
  );
  return { settings, errors };
}

export function useCueForm(initial: CueSettings, isNew: boolean) {
  const [changes, setChanges] = useState<Partial<CueForm>>({});
  const [submitted, setSubmitted] = useState(false);
  const kind: CueKind = changes.kind ?? initial.kind;
  // A new cue's colour and fade-out follow its kind until the operator sets them.
  const base = asTyped(isNew ? { ...initial, ...kindDefaults(kind) } : initial);
  const form = { ...base, ...changes };
  const { settings, errors } = validate(form);
  const original = asTyped(initial);
  const keys = Object.keys(changes) as (keyof CueForm)[];
  const typedErrors: FormErrors = Object.fromEntries(
    keys.filter((key) => changes[key] !== '').map((key) => [key, errors[key]]),
  );
  return {
    form,
    /** Null while any field is wrong. */
    settings,
    /** The nearest allowed numbers, for the sliders and the preview. */
    levels: {
      volume: nearest(form.volume, 100),
      fadeInSec: nearest(form.fadeInSec, LIMITS.fadeSec),
      fadeOutSec: nearest(form.fadeOutSec, LIMITS.fadeSec),
    },
    errors: submitted ? errors : typedErrors,
    submitted,
    changed: keys.some((key) => changes[key] !== original[key]),
    change: (change: Partial<CueForm>) =>
      setChanges((earlier) => ({ ...earlier, ...change })),
    fillEmptyName: (name: string) =>
      setChanges((earlier) =>
        (earlier.name ?? initial.name).trim() ? earlier : { ...earlier, name },
      ),
    showAllErrors: () => setSubmitted(true),
  };
}

export type CueFormState = ReturnType<typeof useCueForm>;
