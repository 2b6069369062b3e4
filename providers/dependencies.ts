import { createRequiredContext } from '~/lib/required-context';
import type { Dependencies } from '~/services/dependencies';

export const [DependenciesContext, useDependencies] = createRequiredContext<Dependencies>('Dependencies');
