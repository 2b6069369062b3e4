import { EntryListScreen } from '~/components/entries/entry-list-screen';
import { createEntryRoute } from '~/components/shell/route-params';

export default createEntryRoute(EntryListScreen);
