import { FirstVisitScreen } from '~/components/file/first-visit-screen';
import { createClientRoute } from '~/components/shell/route-params';

export default createClientRoute(FirstVisitScreen);
