import { clsx } from 'clsx';
import { daysInWeek } from 'date-fns/constants';
import { Pressable, View } from 'react-native';

import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { addCalendarDays, type DateString, toLocalDate } from '~/models/dates';

interface WeekStripProps {
  firstDay: DateString;
  selectedDay: DateString;
  countAppointments: (day: DateString) => number;
  onSelect: (day: DateString) => void;
}

export function WeekStrip({ firstDay, selectedDay, countAppointments, onSelect }: WeekStripProps) {
  const { t, today, formatLongDate, formatWeekdayInitial } = useLocalizer();
  return (
    <View role="radiogroup" aria-label={t('form.day')} className="-mx-3.5 flex-row">
      {Array.from({ length: daysInWeek }, (_, index) => addCalendarDays(firstDay, index)).map((day) => {
        const isSelected = day === selectedDay;
        const count = countAppointments(day);
        return (
          <Pressable
            key={day}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatLongDate(day)}: ${t('appointments.count', { count })}`}
            onPress={() => onSelect(day)}
            className={clsx(
              'flex-1 items-center gap-0.5 rounded-2xl py-2 active:opacity-70',
              isSelected ? 'bg-primary' : day === today && 'bg-primary-soft',
            )}
          >
            <Text variant="small" color={isSelected ? 'background' : undefined}>
              {formatWeekdayInitial(day)}
            </Text>
            <Text variant="heading" color={isSelected ? 'background' : undefined}>
              {toLocalDate(day).getDate()}
            </Text>
            <View
              className={clsx(
                'h-1.5 w-1.5 rounded-full',
                count > 0 && (isSelected ? 'bg-background' : 'bg-primary'),
              )}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
