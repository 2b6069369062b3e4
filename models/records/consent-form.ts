import { z } from 'zod';

import {
  defaultToBlank,
  defaultToNull,
  defineRecordData,
  instant,
  longText,
  mediaId,
  requireText,
  shortText,
  withIssueCode,
} from './fields';

/** In signing order. */
export const CONSENT_STATUSES = ['draft', 'client_signed', 'completed'] as const;
export type ConsentStatus = (typeof CONSENT_STATUSES)[number];

const consentFieldsSchema = defineRecordData({
  title: requireText(shortText),
  body: requireText(longText),
  procedure: requireText(shortText),
  status: z.enum(CONSENT_STATUSES).default('draft'),
  clientSignatureId: defaultToNull(mediaId),
  clientSignedAt: defaultToNull(instant),
  proSignatureId: defaultToNull(mediaId),
  proSignedAt: defaultToNull(instant),
  /** The body before its placeholders were filled in, for a new form based on this one. */
  sourceBody: defaultToBlank(longText),
  // Copied at signing, so that later edits to the client or the profile do not alter a signed form.
  clientName: defaultToBlank(longText),
  guardianName: defaultToBlank(shortText),
  professionalName: defaultToBlank(shortText),
  businessName: defaultToBlank(shortText),
  licenseNo: defaultToBlank(shortText),
});

type ConsentFormData = z.output<typeof consentFieldsSchema>;

function hasSignaturesForStatus(form: ConsentFormData): boolean {
  const hasClientSignature = form.clientSignatureId !== null;
  const hasProfessionalSignature = form.proSignatureId !== null;
  return (
    hasClientSignature === (form.status !== 'draft') &&
    hasProfessionalSignature === (form.status === 'completed')
  );
}

export const consentFormSchema = consentFieldsSchema.refine(hasSignaturesForStatus, {
  ...withIssueCode('signatureMismatch'),
  path: ['status'],
});

const COUNTERSIGNATURE_FIELDS = new Set(['status', 'proSignatureId', 'proSignedAt']);

/**
 * Enforces the signing order. A draft is editable but cannot skip the client's signature, a client-signed
 * form accepts only the professional's signature, and a completed form accepts nothing.
 */
export function isConsentChangeAllowed(
  previousStatus: ConsentStatus,
  nextStatus: ConsentStatus,
  changedFields: string[],
): boolean {
  switch (previousStatus) {
    case 'draft':
      return nextStatus !== 'completed';
    case 'client_signed':
      return nextStatus === 'completed' && changedFields.every((field) => COUNTERSIGNATURE_FIELDS.has(field));
    case 'completed':
      return false;
  }
}
