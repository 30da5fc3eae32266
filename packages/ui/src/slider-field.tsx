import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { FieldError, Input } from './field';
import { Eyebrow, useTextScale } from './text';
import { usePalette } from './theme-provider';

const SLIDER_STYLE = { height: 48 };

interface SliderFieldProps {
  label: string;
  unit: string;
  text: string;
  /** What the text means, within range. */
  value: number;
  max: number;
  step: number;
  error?: string;
  onChangeText(text: string): void;
}

/** The slider is for thumbs; keys and screen readers use the typed field beside it. */
export function SliderField({
  label,
  unit,
  text,
  value,
  max,
  step,
  error,
  onChangeText,
}: SliderFieldProps) {
  const palette = usePalette();
  const enlarged = useTextScale() > 1;
  return (
    <View className="gap-1">
      <Eyebrow aria-hidden>{`${label} (${unit})`}</Eyebrow>
      <View className="flex-row items-center gap-4">
        <View aria-hidden className="flex-1">
          <Slider
            style={SLIDER_STYLE}
            value={value}
            maximumValue={max}
            step={step}
            tapToSeek
            minimumTrackTintColor={palette.live}
            maximumTrackTintColor={palette.line}
            thumbTintColor={palette.live}
            onValueChange={(slid) => {
              // It also reports a value that it was given, which would overwrite the typing.
              if (Math.abs(slid - value) > step / 2)
                onChangeText(String(Number(slid.toFixed(1))));
            }}
          />
        </View>
        <Input
          label={label}
          error={error}
          value={text}
          onChangeText={onChangeText}
          inputMode={step < 1 ? 'decimal' : 'numeric'}
          selectTextOnFocus
          className={enlarged ? 'w-28 px-3' : 'w-20 px-3'}
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}
