export { AgendaScreen as default } from '~/components/appointments/agenda-screen';
