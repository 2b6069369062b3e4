import { joinParts } from '~/lib/localizer';
import { markup, type MarkupContent } from '~/lib/markup';
import { listAlertItems } from '~/models/medical-alert';
import { type AppRecord, filterByType, type SectionType } from '~/models/records';
import { describeAlertItem } from '~/services/describe/summaries';
import type { Profile } from '~/services/queries/profile';

import { type PdfContext, renderSection } from './blocks';
import { renderSectionBlocks } from './sections';
import { buildFooterStyle, PDF_STYLES } from './styles';

export interface DocumentContent {
  profile: Profile;
  clientName: string;
  sections: SectionType[];
  records: AppRecord[];
}

function renderMedicalAlert(records: AppRecord[], { localizer }: PdfContext): MarkupContent {
  const lines = listAlertItems(filterByType(records, 'medicalHistory')[0]?.data)
    .map((item) => describeAlertItem(item, localizer))
    .map(({ label, value }) => markup`<p><b>${label}:</b> ${value}</p>`);
  return lines.length > 0 && markup`<div class="alert"><b>${localizer.t('medical.alert')}</b>${lines}</div>`;
}

export function renderDocument(
  { profile, clientName, sections, records }: DocumentContent,
  context: PdfContext,
): string {
  const { t, messages, language, today, formatDate } = context.localizer;
  const credentials = joinParts(
    profile.businessName && profile.name,
    profile.licenseNo && t('pdf.licence', { number: profile.licenseNo }),
  );
  const titles = records.length === 1 && sections.length === 1 ? messages.records : messages.sections;

  return markup`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
        <title>${clientName}</title>
        <style>${PDF_STYLES}${buildFooterStyle(clientName)}</style>
      </head>
      <body>
        <header>
          <div><strong>${profile.businessName || profile.name}</strong><div class="muted">${credentials}</div></div>
          <div class="issued muted">${t('pdf.issuedOn', { date: formatDate(today) })}</div>
        </header>
        <h1>${clientName}</h1>
        ${renderMedicalAlert(records, context)}
        ${sections.map((section) => renderSection(titles[section], renderSectionBlocks(section, records, context), context))}
      </body>
    </html>`.source;
}
