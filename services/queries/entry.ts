import type { AppRecord, EntryType, RecordKey } from '~/models/records';
import type { Account } from '~/services/account/account';
import { resolveConsentText } from '~/services/consent/signing';
import { findRecord } from '~/services/db/record-queries';

/** Reads an entry for display, with its client. Returns null when either is missing or deleted. */
export async function readEntry<Type extends EntryType>(
  account: Pick<Account, 'database' | 'professional'>,
  key: RecordKey<Type>,
) {
  const record = await findRecord<EntryType>(account.database, key);
  const client =
    record && (await findRecord(account.database, { type: 'client', id: record.clientId ?? '' }));
  if (!record || !client) return null;
  const entry = record.type === 'consentForm' ? await resolveConsentText(account, record, client) : record;
  return { entry: entry as AppRecord<Type>, client };
}
