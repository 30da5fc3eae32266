import clsx from 'clsx';
import { View } from 'react-native';
import { Icon } from './icon';
import { SWATCHES, type Swatch } from './palettes';
import { Press } from './press';
import { Words } from './text';

interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  onChange(value: Value): void;
}

const capitalised = (word: string) =>
  word.charAt(0).toUpperCase() + word.slice(1);

/** A row of segments, one of them chosen. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="border-line bg-raised flex-row rounded-xl border p-0.5"
    >
      {options.map((option) => (
        <Press
          key={option}
          name={capitalised(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={clsx(
            'min-h-12 flex-1 items-center justify-center rounded-lg',
            option === value ? 'bg-live' : 'bg-raised',
          )}
        >
          <Words
            tight
            face="bold"
            size="base"
            tone={option === value ? 'ground' : 'ink'}
          >
            {capitalised(option)}
          </Words>
        </Press>
      ))}
    </View>
  );
}

export function SwatchChoice({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Swatch>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-144 flex-row flex-wrap"
    >
      {options.map((swatch) => (
        <Press
          key={swatch}
          name={capitalised(swatch)}
          role="radio"
          aria-checked={swatch === value}
          onPress={() => onChange(swatch)}
          className="size-12 items-center justify-center"
        >
          <View
            className="size-10 items-center justify-center rounded-xl"
            style={{ backgroundColor: SWATCHES[swatch] }}
          >
            {swatch === value && <Icon name="check" tone="night" size={26} />}
          </View>
        </Press>
      ))}
    </View>
  );
}
