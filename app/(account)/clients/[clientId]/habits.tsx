import { HabitsForm } from '~/components/medical/habits-form';
import { createClientRoute } from '~/components/shell/route-params';

export default createClientRoute(HabitsForm);
