import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';

import { Calendar } from '~/components/ui/calendar';
import { useLocalizer } from '~/lib/localizer-context';
import { toDateString } from '~/models/dates';
import { useAccountQuery } from '~/providers/queries';
import { listAppointments } from '~/services/queries/appointments';

/** A month calendar that marks the days with appointments. */
export function AgendaCalendar({ value, onChange }: { value: Date; onChange: (day: Date) => void }) {
  const { t } = useLocalizer();
  const [month, setMonth] = useState(() => startOfMonth(value));
  const firstDay = toDateString(month);
  const { data: items = [] } = useAccountQuery(['month', firstDay], ({ database }) =>
    listAppointments(database, firstDay, getDaysInMonth(month)),
  );

  function describeBookings(date: Date): string | undefined {
    const day = toDateString(date);
    const count = items.filter((item) => item.day === day).length;
    return count > 0 ? t('appointments.count', { count }) : undefined;
  }

  return (
    <Calendar value={value} onChange={onChange} onMonthChange={setMonth} getMarkLabel={describeBookings} />
  );
}
