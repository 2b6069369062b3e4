import { EntryScreen } from '~/components/entries/entry-screen';
import { createEntryRoute } from '~/components/shell/route-params';

export default createEntryRoute(EntryScreen);
