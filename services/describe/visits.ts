import type { Localizer } from '~/lib/localizer';
import type { ClientVisits } from '~/services/queries/clients';

export function describeLastVisit(
  { lastVisitAt }: ClientVisits,
  { t, formatRelativeDate }: Localizer,
): string {
  return lastVisitAt
    ? t('clients.lastVisit', { date: formatRelativeDate(lastVisitAt) })
    : t('clients.noVisits');
}

export function describeNextAppointment(
  { nextAppointmentAt }: ClientVisits,
  { t, formatUpcomingDate }: Localizer,
): string {
  return nextAppointmentAt
    ? t('clients.nextAppointment', { date: formatUpcomingDate(nextAppointmentAt) })
    : t('clients.nothingBooked');
}
