import { useLocalizer } from '~/lib/localizer-context';
import { useAccountQuery } from '~/providers/queries';
import { listTemplates } from '~/services/consent/templates';

export function useTemplates() {
  const localizer = useLocalizer();
  return useAccountQuery(['templates', localizer.language], ({ database }) =>
    listTemplates(database, localizer),
  );
}
