import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceLock } from '~/services/consent/handover';

export const deviceLock: DeviceLock = {
  async confirmOwner(promptMessage) {
    // The enrolled level also counts a PIN or a pattern, which isEnrolledAsync does not.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    return (await authenticateAsync({ promptMessage })).success;
  },
};
