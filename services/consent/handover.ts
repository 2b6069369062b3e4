import { createStore } from 'zustand/vanilla';

import type { Database } from '~/services/db/database';
import { readMetadata, writeMetadata } from '~/services/db/metadata';

const METADATA_KEY = 'handover';

export interface DeviceLock {
  /** Asks for the phone's own unlock. Resolves to true at once on a phone that has none. */
  confirmOwner(prompt: string): Promise<boolean>;
}

export interface HandedOverForm {
  clientId: string;
  consentId: string;
}

interface HandoverState {
  /** The form that the client is holding the phone to sign. While it is set, no other screen can open. */
  activeForm: HandedOverForm | null;
  /** The form to show when the professional has taken the phone back. */
  returnedForm: HandedOverForm | null;
}

export type Handover = Awaited<ReturnType<typeof openHandover>>;

/** The handover is stored, so that restarting the app does not end it. */
export async function openHandover(database: Database) {
  const storedForm = await readMetadata<HandedOverForm>(database, METADATA_KEY);
  const state = createStore<HandoverState>(() => ({ activeForm: storedForm, returnedForm: null }));

  return {
    state,
    async beginHandover(form: HandedOverForm): Promise<void> {
      await writeMetadata(database, METADATA_KEY, form);
      state.setState({ activeForm: form });
    },
    async endHandover(): Promise<void> {
      await writeMetadata(database, METADATA_KEY, null);
      state.setState(({ activeForm, returnedForm }) => ({
        activeForm: null,
        returnedForm: activeForm ?? returnedForm,
      }));
    },
    takeReturnedForm(): HandedOverForm | null {
      const { returnedForm } = state.getState();
      state.setState({ returnedForm: null });
      return returnedForm;
    },
  };
}
