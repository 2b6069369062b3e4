import NativeSlider from '@react-native-community/slider';

import { colors } from '~/lib/theme';

interface SliderProps {
  label: string;
  /** What a screen reader says for the current value. */
  valueText: string;
  /** Null draws the slider as not set. */
  value: number | null;
  max: number;
  onChange: (value: number) => void;
}

/** Picks a whole number from 0 to `max`. */
export function Slider({ label, valueText, value, max, onChange }: SliderProps) {
  return (
    <NativeSlider
      // The native slider ignores aria-* props.
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value ?? 0}
      aria-valuetext={valueText}
      minimumValue={0}
      maximumValue={max}
      step={1}
      tapToSeek
      value={value ?? 0}
      onValueChange={onChange}
      // A touch that ends on 0 changes nothing, yet it must set an unset slider.
      onSlidingComplete={onChange}
      thumbSize={26}
      thumbTintColor={value === null ? colors['chip-border'] : colors.primary}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors['chip-border']}
      style={{ height: 44 }}
    />
  );
}
