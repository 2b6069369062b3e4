import { ClientFileScreen } from '~/components/file/client-file-screen';
import { createClientRoute } from '~/components/shell/route-params';

export default createClientRoute(ClientFileScreen);
