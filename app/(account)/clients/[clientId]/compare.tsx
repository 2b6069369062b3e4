import { CompareScreen } from '~/components/progress/compare-screen';
import { createClientRoute } from '~/components/shell/route-params';

export default createClientRoute(CompareScreen);
