import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { ChevronLeftIcon, ChevronRightIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { colors, fonts } from '~/lib/theme';

import { IconButton } from './button';
import { Card } from './card';
import { Text } from './text';

const STYLES = {
  day_label: { fontFamily: fonts.regular, fontSize: 16, color: colors.foreground },
  weekday_label: { fontFamily: fonts.regular, fontSize: 14, color: colors['muted-foreground'] },
  today: { backgroundColor: colors['primary-soft'], borderRadius: 12 },
  selected: { backgroundColor: colors.primary, borderRadius: 12 },
  selected_label: { fontFamily: fonts.semibold, color: colors.background },
  disabled: { opacity: 0.3 },
};

interface CalendarProps {
  value: Date;
  maxDate?: Date;
  onChange: (day: Date) => void;
}

function MonthGrid({ month, value, maxDate, onChange }: CalendarProps & { month: Date }) {
  const { language, firstWeekday } = useLocalizer();
  // The library drops a month that arrives together with a year, so the month follows in a second render.
  const monthIndex = useDeferredValue(month.getMonth(), -1);
  return (
    <DateTimePicker
      mode="single"
      hideHeader
      date={value}
      month={monthIndex}
      year={month.getFullYear()}
      maxDate={maxDate}
      onChange={({ date }) => date && onChange(new Date(date.valueOf()))}
      locale={language}
      firstDayOfWeek={firstWeekday}
      containerHeight={300}
      styles={STYLES}
    />
  );
}

/** The header is ours, because the library labels its own only in English. */
export function Calendar({ value, maxDate, onChange }: CalendarProps) {
  const { t, formatMonth } = useLocalizer();
  const [month, setMonth] = useState(() => startOfMonth(value));
  const nextMonth = addMonths(month, 1);
  return (
    <Card className="px-1 py-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeftIcon}
          label={t('form.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
          className="bg-transparent"
        />
        <Text variant="label" color="primary" aria-live="polite" className="flex-1 text-center">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label={t('form.nextMonth')}
          disabled={maxDate && nextMonth > maxDate}
          onPress={() => setMonth(nextMonth)}
          className="bg-transparent"
        />
      </View>
      <MonthGrid
        key={month.getFullYear()}
        month={month}
        value={value}
        maxDate={maxDate}
        onChange={onChange}
      />
    </Card>
  );
}
