import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useEffect, useState } from 'react';

import { createRequiredContext } from '~/lib/required-context';

import { useDependencies } from './dependencies';

const [CurrentTimeContext, useCurrentTime] = createRequiredContext<Date>('CurrentTime');
export { useCurrentTime };

/** Provides the device's time, updated at the start of each minute and on resume. */
export function CurrentTimeProvider({ children }: { children: ReactNode }) {
  const { clock, lifecycle } = useDependencies();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => lifecycle.subscribeToResume(() => setNow(clock.now())), [clock, lifecycle]);
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(clock.now()),
      millisecondsInMinute - (now.getTime() % millisecondsInMinute),
    );
    return () => clearTimeout(timer);
  }, [clock, now]);

  return <CurrentTimeContext value={now}>{children}</CurrentTimeContext>;
}
