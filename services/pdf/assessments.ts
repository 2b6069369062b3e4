import { drawFaceMap } from '~/lib/graphics/face-map';
import { drawLineChart } from '~/lib/graphics/line-chart';
import { type Markup, markup } from '~/lib/markup';
import { buildMeasurementSeries } from '~/models/progress';
import type { AppRecord } from '~/models/records';
import { listRecordedFields } from '~/services/describe/fields';
import { describeSeries } from '~/services/describe/summaries';

import { type PdfContext, renderFields, renderGrid, renderImage, renderSubheading } from './blocks';
import { PDF_FONT_FAMILY } from './styles';

function renderPhotos(
  { data }: AppRecord<'facialAssessment' | 'bodyAssessment'>,
  context: PdfContext,
): Markup[] {
  const caption = context.localizer.formatDate(data.date);
  const figures = data.photoIds
    .filter((id) => context.images.has(id))
    .map(
      (id) =>
        markup`<figure class="photo">${renderImage(id, context)}<figcaption>${caption}</figcaption></figure>`,
    );
  return renderGrid(figures, figures.length === 4 ? 4 : 3);
}

export function renderAssessment(
  assessment: AppRecord<'facialAssessment' | 'bodyAssessment'>,
  context: PdfContext,
): Markup {
  const { localizer } = context;
  const fields = listRecordedFields(assessment, localizer, ['date']);
  const findings = renderFields(
    fields.filter(({ field }) => field !== 'notes'),
    context,
  );
  const markedZones =
    assessment.type === 'facialAssessment' ? assessment.data.lesionMarks.map((mark) => mark.zone) : [];
  return markup`
    <div class="unbroken">
      ${renderSubheading(localizer.formatDate(assessment.data.date))}
      ${markedZones.length > 0 ? markup`<div class="row"><div>${findings}</div><div class="face">${drawFaceMap({ markedZones })}</div></div>` : findings}
    </div>
    ${renderFields(
      fields.filter(({ field }) => field === 'notes'),
      context,
    )}
    ${renderPhotos(assessment, context)}`;
}

export function renderProgressCharts(
  assessments: AppRecord<'bodyAssessment'>[],
  { localizer }: PdfContext,
): Markup[] {
  const chartOptions = {
    width: 320,
    fontFamily: PDF_FONT_FAMILY,
    fontSize: 11,
    formatValue: localizer.formatNumber,
    formatDate: localizer.formatDate,
  };
  const charts = buildMeasurementSeries(assessments.map((assessment) => assessment.data))
    .filter((series) => series.points.some((point) => point.value !== series.first))
    .map((series) => {
      const { label, change } = describeSeries(series, localizer);
      return markup`<figure><b>${label}</b> <span class="muted">${change}</span>${drawLineChart(series.points, chartOptions)}</figure>`;
    });
  return renderGrid(charts, 2);
}
