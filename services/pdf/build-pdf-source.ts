import { fromByteArray } from 'base64-js';

import type { Localizer } from '~/lib/localizer';
import { getMediaIds, MEDIA_CONTENT_TYPES, type MediaKind } from '~/models/media';
import { type AppRecord, SECTION_TYPES, type SectionType } from '~/models/records';
import { getFullName } from '~/models/records/client';
import type { Account } from '~/services/account/account';
import { resolveConsentText } from '~/services/consent/signing';
import { findRecord, listClientRecords } from '~/services/db/record-queries';
import type { ImageEncoder } from '~/services/media/photo-library';
import { readProfile } from '~/services/queries/profile';

import { type DocumentContent, renderDocument } from './document';
import { buildPdfFileName } from './file-name';

/** Photos are inlined, because iOS prints no local files, and shrunk, because large ones can hang the printer. */
const PRINT_ENCODING = { maxEdge: 800, quality: 0.7 };

export interface ExportRequest {
  clientId: string;
  sections: readonly SectionType[];
  includesPhotos?: boolean;
  /** Exports this one record as a document of its own. */
  recordId?: string;
}

export interface ExportContext extends Pick<Account, 'database' | 'media' | 'professional'> {
  imageEncoder: ImageEncoder;
  localizer: Localizer;
  /** Reports progress from 0 to 1. */
  onProgress: (fraction: number) => void;
}

async function loadRecords(
  context: ExportContext,
  { clientId, sections, recordId }: ExportRequest,
  client: AppRecord<'client'>,
): Promise<AppRecord[]> {
  const lists = await Promise.all(
    sections.map((type) => listClientRecords(context.database, { clientId, type })),
  );
  const records = lists.flat().filter((record) => recordId === undefined || record.id === recordId);
  return Promise.all(
    records.map(async (record) =>
      record.type === 'consentForm' ? resolveConsentText(context, record, client) : record,
    ),
  );
}

async function loadImageBytes(
  { media, imageEncoder }: ExportContext,
  id: string,
  kind: MediaKind,
): Promise<Uint8Array | null> {
  if (kind === 'signature') return media.readMedia(id);
  const uri = await media.getMediaUri(id);
  return uri === null ? null : imageEncoder.encodeJpeg(uri, PRINT_ENCODING);
}

async function loadImages(context: ExportContext, records: AppRecord[], includesPhotos: boolean) {
  const references = records
    .flatMap((record) =>
      getMediaIds(record.data).map(
        (id) => ({ id, kind: record.type === 'consentForm' ? 'signature' : 'photo' }) as const,
      ),
    )
    .filter(({ kind }) => includesPhotos || kind === 'signature');
  const images = new Map<string, string | null>();
  for (const [index, { id, kind }] of references.entries()) {
    const bytes = await loadImageBytes(context, id, kind);
    images.set(id, bytes && `data:${MEDIA_CONTENT_TYPES[kind]};base64,${fromByteArray(bytes)}`);
    // Printing is the last step.
    context.onProgress((index + 1) / (references.length + 1));
  }
  return images;
}

/** A consent form shared alone is headed with the names that it was signed with. */
function getSignedNames(record: AppRecord | undefined): Partial<DocumentContent> {
  if (record?.type !== 'consentForm') return {};
  const { clientName, professionalName: name, businessName, licenseNo } = record.data;
  return { clientName, profile: { name, businessName, licenseNo } };
}

/** Builds the HTML and the file name of a PDF. It needs no network. */
export async function buildPdfSource(context: ExportContext, request: ExportRequest) {
  const { database, localizer } = context;
  const client = await findRecord(database, { type: 'client', id: request.clientId });
  if (!client) throw new Error(`No client with id ${request.clientId}`);

  const records = await loadRecords(context, request, client);
  const soleRecord = records.find((record) => record.id === request.recordId);
  const content = {
    profile: await readProfile(context),
    clientName: getFullName(client.data),
    sections: SECTION_TYPES.filter((section) => request.sections.includes(section)),
    records,
    ...getSignedNames(soleRecord),
  };
  const documentKind = soleRecord ? localizer.messages.records[soleRecord.type] : '';
  return {
    html: renderDocument(content, {
      localizer,
      images: await loadImages(context, records, request.includesPhotos ?? false),
    }),
    fileName: buildPdfFileName([client.data.lastName, client.data.firstName, documentKind, localizer.today]),
  };
}
