import { useRef, useState } from 'react';

import { showToast } from '~/components/ui/toast';
import type { Localizer } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { ApiError } from '~/services/api/api-error';
import { WriteError } from '~/services/db/write-error';
import { findLabel } from '~/services/describe/options';

function describeError(
  error: unknown,
  { messages }: Localizer,
  fallbackMessage = messages.errors.storage,
): string {
  if (error instanceof ApiError)
    return findLabel(messages.errors, error.code) ?? messages.errors.server_error;
  return error instanceof WriteError ? messages.errors[error.code] : fallbackMessage;
}

interface ActionOptions {
  /** Set when the screen shows `errorMessage` itself. Otherwise a failure is shown as a toast. */
  hasInlineError?: boolean;
  /** For a failure that is neither a refused write nor a failed call. */
  fallbackMessage?: string;
}

/** Runs one asynchronous action at a time, so that a double tap acts once, and reports its failure in her words. */
export function useAction({ hasInlineError, fallbackMessage }: ActionOptions = {}) {
  const localizer = useLocalizer();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      const message = describeError(error, localizer, fallbackMessage);
      if (hasInlineError) setErrorMessage(message);
      else showToast(message, 'error');
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { runAction, isBusy, errorMessage, clearError: () => setErrorMessage(null) };
}
