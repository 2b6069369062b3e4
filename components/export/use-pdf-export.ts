import { useEffect, useRef, useState } from 'react';

import { useAction } from '~/components/shell/use-action';
import { useLocalizer } from '~/lib/localizer-context';
import { useAccount } from '~/providers/account';
import { useDependencies } from '~/providers/dependencies';
import type { ExportRequest } from '~/services/pdf/build-pdf-source';
import { exportPdf } from '~/services/pdf/export-pdf';

/** Runs one export at a time. Leaving the screen cancels the share sheet of an export that is still printing. */
export function usePdfExport() {
  const localizer = useLocalizer();
  const account = useAccount();
  const { imageEncoder, documents } = useDependencies();
  const { runAction, isBusy, errorMessage } = useAction({
    hasInlineError: true,
    fallbackMessage: localizer.t('pdf.failed'),
  });
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function startExport(request: ExportRequest): Promise<void> {
    return runAction(() => {
      abortController.current = new AbortController();
      setProgress(0);
      return exportPdf(
        {
          ...account,
          imageEncoder,
          documents,
          localizer,
          onProgress: setProgress,
          signal: abortController.current.signal,
        },
        request,
      );
    });
  }

  return { startExport, isBusy, progress, errorMessage };
}
