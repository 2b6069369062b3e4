import { RoutineForm } from '~/components/routine/routine-form';
import { createClientRoute } from '~/components/shell/route-params';

export default createClientRoute(RoutineForm);
