import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { View } from 'react-native';

import { navigateTo } from '~/components/shell/routes';
import { QueryPlaceholder } from '~/components/shell/status-screens';
import { EditButton } from '~/components/subscription/edit-buttons';
import { Button, IconButton } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { ScrollScreen } from '~/components/ui/screen';
import { Heading } from '~/components/ui/text';
import { CalendarDaysIcon, CalendarPlusIcon, ChevronLeftIcon, ChevronRightIcon, PlusIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { addCalendarDays, type DateString, toDateString, toLocalDate } from '~/models/dates';
import { useAccountQuery } from '~/providers/queries';
import { listAppointments } from '~/services/queries/appointments';

import { AgendaCalendar } from './agenda-calendar';
import { AppointmentCard } from './appointment-card';
import { WeekStrip } from './week-strip';

export function AgendaScreen() {
  const { t, today, getWeekdayIndex, formatMonth, formatLongDate } = useLocalizer();
  const [chosenDay, setChosenDay] = useState<DateString | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const day = chosenDay ?? today;
  const firstDay = addCalendarDays(day, -getWeekdayIndex(day));
  const query = useAccountQuery(['week', firstDay], ({ database }) =>
    listAppointments(database, firstDay, daysInWeek),
  );
  const listDayItems = (listedDay: DateString) => query.data?.filter((item) => item.day === listedDay) ?? [];
  const dayItems = listDayItems(day);

  function selectFromCalendar(date: Date): void {
    setChosenDay(toDateString(date));
    setIsCalendarOpen(false);
  }

  const weekPicker = (
    <>
      <View className="flex-row items-center gap-2">
        <Heading variant="title" className="flex-1">
          {formatMonth(day)}
        </Heading>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('appointments.previousWeek')}
          onPress={() => setChosenDay(addCalendarDays(day, -daysInWeek))}
          className="bg-transparent"
        />
        <IconButton
          icon={ChevronRightIcon}
          label={t('appointments.nextWeek')}
          onPress={() => setChosenDay(addCalendarDays(day, daysInWeek))}
          className="bg-transparent"
        />
      </View>
      <WeekStrip
        firstDay={firstDay}
        selectedDay={day}
        countAppointments={(listedDay) => listDayItems(listedDay).length}
        onSelect={setChosenDay}
      />
    </>
  );

  const header = (
    <View className="gap-2">
      {isCalendarOpen ? (
        <AgendaCalendar value={toLocalDate(day)} onChange={selectFromCalendar} />
      ) : (
        weekPicker
      )}
      <View className="-mb-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Heading>{formatLongDate(day)}</Heading>
        {day !== today && (
          <Button variant="link" label={t('appointments.goToToday')} onPress={() => setChosenDay(null)} />
        )}
      </View>
    </View>
  );

  return (
    <ScrollScreen
      title={t('appointments.agenda')}
      rightAction={
        <IconButton
          icon={CalendarDaysIcon}
          label={t('appointments.pickDay')}
          onPress={() => setIsCalendarOpen(!isCalendarOpen)}
        />
      }
      footer={
        <EditButton
          icon={PlusIcon}
          label={t('entries.appointment.add')}
          onPress={() => navigateTo('/appointments/new', { day })}
        />
      }
    >
      {header}
      {!query.isSuccess && <QueryPlaceholder query={query} />}
      {query.isSuccess && dayItems.length === 0 && (
        <EmptyState
          icon={CalendarPlusIcon}
          title={t('clients.nothingBooked')}
          message={t('appointments.freeDay')}
        />
      )}
      <View className="-mt-3">
        {dayItems.map((item) => (
          <AppointmentCard key={item.id} item={item} />
        ))}
      </View>
    </ScrollScreen>
  );
}
