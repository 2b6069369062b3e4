import { fillPlaceholders, type Stroke } from '~/models/consent';
import type { AppRecord, RecordData } from '~/models/records';
import { getFullName } from '~/models/records/client';
import type { Account } from '~/services/account/account';
import { readProfile } from '~/services/queries/profile';

type ConsentForm = AppRecord<'consentForm'>;
type SigningContext = Pick<Account, 'writer' | 'media' | 'clock'> & { createId: () => string };

export interface Signature {
  strokes: Stroke[];
  png: Uint8Array;
}

/** Returns the form as its signers see it. A draft takes today's names; a signed form keeps its own. */
export async function resolveConsentText(
  account: Pick<Account, 'database' | 'professional'>,
  form: ConsentForm,
  client: AppRecord<'client'>,
): Promise<ConsentForm> {
  if (form.data.status !== 'draft') return form;
  const { name: professionalName, businessName, licenseNo } = await readProfile(account);
  const data = {
    ...form.data,
    clientName: getFullName(client.data),
    professionalName,
    businessName,
    licenseNo,
  };
  return { ...form, data: { ...data, sourceBody: data.body, body: fillPlaceholders(data.body, data) } };
}

async function saveSignature(
  { writer, media, clock, createId }: SigningContext,
  { type, id, clientId }: ConsentForm,
  { png }: Signature,
  buildChanges: (signatureId: string, signedAt: string) => Partial<RecordData<'consentForm'>>,
): Promise<void> {
  const signatureId = createId();
  await media.addMedia({ id: signatureId, clientId: clientId ?? '', kind: 'signature', bytes: png });
  const changes = buildChanges(signatureId, clock.now().toISOString());
  await writer.saveRecord({ type, id, clientId, changes, draftKey: { type, clientId, recordId: id } });
}

/** Freezes exactly the text and names of `displayedForm`, even if sync has changed the draft since she read it. */
export function signAsClient(
  context: SigningContext,
  displayedForm: ConsentForm,
  signature: Signature,
): Promise<void> {
  return saveSignature(context, displayedForm, signature, (clientSignatureId, clientSignedAt) => ({
    ...displayedForm.data,
    conflicts: [],
    status: 'client_signed',
    clientSignatureId,
    clientSignedAt,
  }));
}

export function signAsProfessional(
  context: SigningContext,
  form: ConsentForm,
  signature: Signature,
): Promise<void> {
  return saveSignature(context, form, signature, (proSignatureId, proSignedAt) => ({
    status: 'completed',
    proSignatureId,
    proSignedAt,
  }));
}
