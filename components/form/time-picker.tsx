import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { Pressable, View } from 'react-native';

import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { useIsCompact } from '~/lib/text-size';

/** Working hours come first. */
const HOURS = Array.from({ length: 24 }, (_, index) => (index + 7) % 24);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
}

function NumberGrid({ label, values, selectedValue, formatValue, onSelect }: NumberGridProps) {
  const { showsDayPeriod } = useLocalizer();
  const widthClass = useIsCompact() || showsDayPeriod() ? 'w-1/4' : 'w-[16.66%]';
  return (
    <View>
      <Text variant="small" className="px-2 pt-1">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
        {values.map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            className={`min-h-11 items-center justify-center rounded-xl active:opacity-60 ${widthClass} ${value === selectedValue ? 'bg-primary' : ''}`}
          >
            <Text color={value === selectedValue ? 'background' : 'foreground'}>{formatValue(value)}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** Any time of day in two taps. */
export function TimePicker({ value, onChange }: { value: Date; onChange: (value: Date) => void }) {
  const { t, formatHour } = useLocalizer();
  return (
    <Card className="gap-1 px-1.5 py-1.5">
      <NumberGrid
        label={t('form.hour')}
        values={HOURS}
        selectedValue={value.getHours()}
        // Labelled on a fixed day, because an hour is missing on the day that daylight saving starts.
        formatValue={(hour) => formatHour(new Date(2001, 0, 15, hour))}
        onSelect={(hour) => onChange(setHours(value, hour))}
      />
      <NumberGrid
        label={t('form.minutes')}
        values={MINUTES}
        selectedValue={value.getMinutes()}
        formatValue={(minute) => `:${String(minute).padStart(2, '0')}`}
        onSelect={(minute) => onChange(setMinutes(value, minute))}
      />
    </Card>
  );
}
