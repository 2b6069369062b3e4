import type { RecordData, RecordKey, RecordType } from '~/models/records';
import type { Account } from '~/services/account/account';
import { createSession } from '~/services/account/session';
import { ApiError } from '~/services/api/api-error';
import { type ApiRequest, createTransport, type Transport } from '~/services/api/transport';
import type { Billing } from '~/services/billing';
import { findRecord } from '~/services/db/record-queries';

import { TEST_PASSWORD } from './api-client';
import { createTemporaryDirectory } from './temporary-directory';
import { createTestPlatform } from './test-platform';
import { createRecordFactory } from './test-storage';

type Interceptor = (request: ApiRequest, sendRequest: () => Promise<unknown>) => Promise<unknown>;

export const forwardRequest: Interceptor = (_request, sendRequest) => sendRequest();
export const dropRequest: Interceptor = () => Promise.reject(new ApiError('unreachable', 'No network'));

/** The app without its screens: the real session, storage and sync, with a network that the test can intercept. */
export function createTestDevice(apiUrl: string, billing: Billing | null = null) {
  const databaseDirectory = createTemporaryDirectory();
  const platform = createTestPlatform(databaseDirectory);
  const httpTransport = createTransport(apiUrl);
  const transport = ((request) => device.intercept(request, () => httpTransport(request))) as Transport;

  const device = {
    platform,
    databaseDirectory,
    intercept: forwardRequest,
    session: createSession(platform, { transport, billing }),
    ...createRecordFactory(() => device.getAccount().writer),

    getAccount(): Account {
      const state = device.session.state.getState();
      if (state.status !== 'signedIn') throw new Error(`The session status is ${state.status}`);
      return state.account;
    },
    getSyncStatus: () => device.getAccount().sync.status.getState(),
    syncNow: (): Promise<void> => device.getAccount().sync.syncNow(),
    async signIn(email: string, password = TEST_PASSWORD) {
      await device.session.signIn({ email, password });
      await device.syncNow();
    },
    async readData<Type extends RecordType>(key: RecordKey<Type>): Promise<RecordData<Type> | undefined> {
      return (await findRecord(device.getAccount().database, key))?.data;
    },
    async close() {
      if (device.session.state.getState().status === 'signedIn') await device.getAccount().close();
    },
    async restart() {
      await device.close();
      device.session = createSession(platform, { transport, billing });
      await device.session.restoreSession();
    },
  };
  return device;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
