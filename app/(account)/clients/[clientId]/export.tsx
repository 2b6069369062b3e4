import { ExportScreen } from '~/components/export/export-screen';
import { createClientRoute } from '~/components/shell/route-params';

export default createClientRoute(ExportScreen);
