import type { Professional } from '~/models/auth';
import type { Account } from '~/services/account/account';
import { findRecord } from '~/services/db/record-queries';

export type Profile = Pick<Professional, 'name' | 'businessName' | 'licenseNo'>;

/** The profile record exists only after her first edit. Until then, the values from sign-in apply. */
export async function readProfile({
  database,
  professional,
}: Pick<Account, 'database' | 'professional'>): Promise<Profile> {
  const record = await findRecord(database, { type: 'professional', id: professional.id });
  const { name, businessName, licenseNo } = record?.data ?? professional;
  return { name, businessName, licenseNo };
}
