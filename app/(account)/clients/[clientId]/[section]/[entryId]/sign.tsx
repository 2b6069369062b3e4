import { CountersignScreen } from '~/components/consent/countersign-screen';
import { createEntryRoute } from '~/components/shell/route-params';

export default createEntryRoute(CountersignScreen);
