import { clsx } from 'clsx';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { ChevronLeftIcon, ChevronRightIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';

import { IconButton } from './button';
import { Card } from './card';
import { Text } from './text';

interface CalendarProps {
  value: Date;
  maxDate?: Date;
  onChange: (day: Date) => void;
  onMonthChange?: (month: Date) => void;
  /** A day for which this returns text gets a dot, and screen readers announce the text. */
  getMarkLabel?: (day: Date) => string | undefined;
}

function DayCell({ day, value, maxDate, onChange, getMarkLabel }: CalendarProps & { day: Date }) {
  const { today, formatLongDate } = useLocalizer();
  const isSelected = isSameDay(day, value);
  const isDisabled = maxDate !== undefined && day > maxDate;
  const markLabel = getMarkLabel?.(day);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatLongDate(day), markLabel].filter(Boolean).join(': ')}
      disabled={isDisabled}
      onPress={() => onChange(day)}
      className={clsx(
        'min-h-11 items-center justify-center rounded-xl active:opacity-60',
        isSelected ? 'bg-primary' : isSameDay(day, parseISO(today)) && 'bg-primary-soft',
        isDisabled && 'opacity-30',
      )}
    >
      <Text color={isSelected ? 'background' : 'foreground'}>{day.getDate()}</Text>
      {markLabel !== undefined && (
        <View
          className={clsx(
            'absolute bottom-1 h-1.5 w-1.5 rounded-full',
            isSelected ? 'bg-background' : 'bg-primary',
          )}
        />
      )}
    </Pressable>
  );
}

export function Calendar(props: CalendarProps) {
  const { t, getWeekdayIndex, formatMonth, formatWeekdayInitial } = useLocalizer();
  const [month, setMonth] = useState(() => startOfMonth(props.value));
  const nextMonth = addMonths(month, 1);
  const leadingDayCount = getWeekdayIndex(month);
  const days = Array.from({ length: leadingDayCount + getDaysInMonth(month) }, (_, index) =>
    setDate(month, index - leadingDayCount + 1),
  );

  function showMonth(shownMonth: Date): void {
    setMonth(shownMonth);
    props.onMonthChange?.(shownMonth);
  }

  return (
    <Card className="px-1 py-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeftIcon}
          label={t('form.previousMonth')}
          onPress={() => showMonth(addMonths(month, -1))}
          className="bg-transparent"
        />
        <Text variant="label" color="primary" aria-live="polite" className="flex-1 text-center">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label={t('form.nextMonth')}
          disabled={props.maxDate && nextMonth > props.maxDate}
          onPress={() => showMonth(nextMonth)}
          className="bg-transparent"
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {days.slice(0, daysInWeek).map((day, index) => (
          <Text key={index} variant="small" className="flex-1 text-center">
            {formatWeekdayInitial(day)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatMonth(month)} className="flex-row flex-wrap">
        {days.map((day, index) => (
          <View key={index} className="w-[14.28%]">
            {index >= leadingDayCount && <DayCell day={day} {...props} />}
          </View>
        ))}
      </View>
    </Card>
  );
}
