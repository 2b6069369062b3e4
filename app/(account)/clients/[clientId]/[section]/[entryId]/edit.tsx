import { EntryFormScreen } from '~/components/entries/entry-form-screen';
import { createEntryRoute } from '~/components/shell/route-params';

export default createEntryRoute(EntryFormScreen);
