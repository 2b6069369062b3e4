import type { FormFlowProps } from '~/components/records/record-editor';
import type { NewEntryParams } from '~/components/shell/routes';

export interface EntryFormProps extends FormFlowProps {
  clientId: string;
  /** Omitted for a new entry. */
  recordId?: string | null;
  params?: NewEntryParams;
}
