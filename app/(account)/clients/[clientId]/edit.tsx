import { ClientForm } from '~/components/clients/client-form';
import { createClientRoute } from '~/components/shell/route-params';

export default createClientRoute(ClientForm);
