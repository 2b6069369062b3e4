import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Calendar } from '~/components/ui/calendar';
import { CalendarIcon, ClockIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { moveToDay, toDateString, toLocalDate } from '~/models/dates';

import { FieldFrame, type FieldProps } from './field-frame';
import { PickerButton } from './picker-button';
import { TimePicker } from './time-picker';

/** Edits a calendar day up to today. */
export function DateField<Values extends FieldValues>({ control, name, label }: FieldProps<Values>) {
  const { formatFieldDate, today } = useLocalizer();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(day: Date): void {
    field.onChange(toDateString(day));
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <PickerButton
        icon={CalendarIcon}
        label={label}
        value={formatFieldDate(field.value)}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Calendar
          value={toLocalDate(field.value)}
          maxDate={endOfDay(toLocalDate(today))}
          onChange={selectDay}
        />
      )}
    </FieldFrame>
  );
}

/** Edits an instant as a local day and time. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  allowsFuture,
}: FieldProps<Values> & { allowsFuture?: boolean }) {
  const { t, formatDayWithWeekday, formatTime, today } = useLocalizer();
  const { field, fieldState } = useController({ control, name });
  const [openPicker, setOpenPicker] = useState<'day' | 'time' | null>(null);
  const value = toLocalDate(field.value);
  const togglePicker = (picker: 'day' | 'time') => setOpenPicker(openPicker === picker ? null : picker);

  function selectDay(day: Date): void {
    field.onChange(moveToDay(value, day).toISOString());
    setOpenPicker(null);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-3">
        <PickerButton
          icon={CalendarIcon}
          label={t('form.day')}
          value={formatDayWithWeekday(value)}
          isOpen={openPicker === 'day'}
          onPress={() => togglePicker('day')}
        />
        <PickerButton
          icon={ClockIcon}
          label={t('form.time')}
          value={formatTime(value)}
          isOpen={openPicker === 'time'}
          onPress={() => togglePicker('time')}
        />
      </View>
      {openPicker === 'day' && (
        <Calendar
          value={value}
          maxDate={allowsFuture ? undefined : endOfDay(toLocalDate(today))}
          onChange={selectDay}
        />
      )}
      {openPicker === 'time' && (
        <TimePicker value={value} onChange={(time) => field.onChange(time.toISOString())} />
      )}
    </FieldFrame>
  );
}
