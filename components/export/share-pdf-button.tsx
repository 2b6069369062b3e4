import { Button, type ButtonProps } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { ShareIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import type { ExportRequest } from '~/services/pdf/build-pdf-source';

import { usePdfExport } from './use-pdf-export';

export function SharePdfButton({
  request,
  label,
  variant = 'secondary',
  disabled,
}: Pick<ButtonProps, 'label' | 'variant' | 'disabled'> & { request: ExportRequest }) {
  const { t } = useLocalizer();
  const { startExport, isBusy, errorMessage } = usePdfExport();
  return (
    <>
      {errorMessage !== null && <Notice tone="alert" message={errorMessage} />}
      <Button
        variant={variant}
        icon={ShareIcon}
        label={errorMessage === null ? label : t('common.retry')}
        isBusy={isBusy}
        disabled={disabled}
        onPress={() => startExport(request)}
      />
    </>
  );
}
