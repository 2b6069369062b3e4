import { joinParts, type Localizer } from '~/lib/localizer';
import type { Instant } from '~/models/dates';
import type { RecordData } from '~/models/records';

export interface SignerDescription {
  role: string;
  name: string;
  detail: string;
  signatureId: string | null;
  signedAt: Instant | null;
}

/** Describes the two signers of a consent form, in signing order. */
export function describeSigners(
  form: RecordData<'consentForm'>,
  { t }: Localizer,
): [SignerDescription, SignerDescription] {
  return [
    {
      role: t(form.guardianName ? 'consent.guardian' : 'consent.client'),
      name: form.guardianName || form.clientName,
      detail: form.guardianName && t('consent.onBehalfOf', { name: form.clientName }),
      signatureId: form.clientSignatureId,
      signedAt: form.clientSignedAt,
    },
    {
      role: t('consent.professional'),
      name: form.professionalName,
      detail: joinParts(form.businessName, form.licenseNo && t('pdf.licence', { number: form.licenseNo })),
      signatureId: form.proSignatureId,
      signedAt: form.proSignedAt,
    },
  ];
}
