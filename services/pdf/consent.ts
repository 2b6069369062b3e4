import { type Markup, markup } from '~/lib/markup';
import type { AppRecord } from '~/models/records';
import { describeSigners, type SignerDescription } from '~/services/describe/signers';

import { type PdfContext, renderGrid, renderImage, renderSubheading } from './blocks';

function renderSignature(
  { role, name, detail, signatureId, signedAt }: SignerDescription,
  context: PdfContext,
): Markup {
  const { t, formatDateTime } = context.localizer;
  return markup`
    <div class="ink">${signatureId && renderImage(signatureId, context)}</div>
    <div><b>${name}</b> <span class="muted">· ${role}</span></div>
    <div class="muted">${detail}</div>
    <div class="muted">${signedAt ? t('consent.signedAt', { time: formatDateTime(signedAt) }) : t('pdf.notSigned')}</div>`;
}

export function renderConsent({ data }: AppRecord<'consentForm'>, context: PdfContext): Markup {
  const { localizer } = context;
  const paragraphs = data.body
    .split('\n\n')
    .map((paragraph) => markup`<p class="paragraph">${paragraph}</p>`);
  // The last paragraph stays with the signatures, so that they never stand alone on a page.
  return markup`
    ${renderSubheading(data.title, data.procedure)}
    ${data.status !== 'completed' && markup`<div class="caution">${localizer.t(`pdf.unfinished.${data.status}`)}</div>`}
    ${paragraphs.slice(0, -1)}
    <div class="unbroken">
      ${paragraphs.slice(-1)}
      ${renderGrid(
        describeSigners(data, localizer).map((signer) => renderSignature(signer, context)),
        2,
      )}
    </div>`;
}
