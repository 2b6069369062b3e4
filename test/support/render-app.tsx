import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useImperativeHandle } from 'react';

import { AppProviders } from '~/components/shell/app-providers';
import type { Account } from '~/services/account/account';
import { createSession } from '~/services/account/session';
import { storeProfessional, storeTokens } from '~/services/account/stored-session';
import { ApiError } from '~/services/api/api-error';
import type { Dependencies, SignaturePadProps } from '~/services/dependencies';

import { createTestPlatform } from './test-platform';
import { createRecordFactory } from './test-storage';

const PROFESSIONAL = {
  id: randomUUID(),
  email: 'marta@example.test',
  name: 'Marta Vidal',
  businessName: '',
  licenseNo: '',
  createdAt: '2027-01-07T10:00:00.000Z',
  trialEndsAt: '2027-01-21T10:00:00.000Z',
};
const openAccounts: Account[] = [];

afterEach(() =>
  act(async () => void (await Promise.all(openAccounts.splice(0).map((account) => account.close())))),
);

function SignedPad({ ref }: SignaturePadProps) {
  useImperativeHandle(ref, () => ({
    readSignature: async () => ({
      strokes: [
        [
          { x: 0, y: 0 },
          { x: 90, y: 20 },
        ],
      ],
      png: new Uint8Array([1]),
    }),
  }));
  return null;
}

/** Renders the real routes, signed in and offline, on real SQLite. */
export async function renderApp(overrides: Partial<Dependencies> = {}) {
  const dependencies = {
    ...createTestPlatform(),
    apiUrl: 'https://lozana.test',
    billing: null,
    readLocale: () => ({ languageCodes: ['en'], regionCode: 'GB', uses24HourClock: true, firstWeekday: 1 }),
    imageEncoder: { encodeJpeg: async () => new Uint8Array([1]) },
    photoSources: {
      requestCameraPermission: async () => false,
      pickFromLibrary: jest.fn(async () => []),
      takeInterruptedPicks: jest.fn(async () => []),
      openSystemSettings: jest.fn(),
    },
    documents: { printPdf: jest.fn(async () => 'file:///printed.pdf'), sharePdf: jest.fn() },
    deviceLock: { confirmOwner: async () => true },
    SignaturePad: SignedPad,
    ...overrides,
  };
  await storeTokens(dependencies, { accessToken: 'access', refreshToken: 'refresh' });
  await storeProfessional(dependencies, PROFESSIONAL);
  const session = createSession(dependencies, {
    billing: null,
    transport: () => Promise.reject(new ApiError('unreachable', 'No network')),
  });
  await session.restoreSession();
  const { account } = session.state.getState();
  openAccounts.push(account);

  render(
    <AppProviders dependencies={dependencies} session={dependencies.apiUrl ? session : null}>
      <ExpoRoot context={getMockContext('./app')} location="/" />
    </AppProviders>,
  );
  await screen.findByText('Lozana');
  return { ...dependencies, account, ...createRecordFactory(() => account.writer) };
}

/** `fireOnElement` queries and fires in one synchronous step, so that no render can replace the element in between. */
async function fireWhenFound(fireOnElement: () => void): Promise<void> {
  await waitFor(fireOnElement);
  await act(async () => undefined);
}

export function pressControl(role: string, name: string | RegExp): Promise<void> {
  return fireWhenFound(() => void fireEvent.press(screen.getByRole(role, { name, disabled: false })));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export function fillField(label: string, text: string): Promise<void> {
  return fireWhenFound(() => void fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function renderClientFile(overrides: Partial<Dependencies> = {}) {
  const app = await renderApp(overrides);
  await pressButton('Add client');
  await fillField('First name', 'Ana');
  await fillField('Last name', 'Ruiz');
  await pressButton('Save');
  await screen.findByText('First visit');
  return app;
}
