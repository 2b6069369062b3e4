import { markup, type MarkupContent } from '~/lib/markup';
import { listCourses } from '~/models/courses';
import { type AppRecord, filterByType, type SectionType } from '~/models/records';
import { getPeriodSteps, ROUTINE_PERIODS } from '~/models/records/skincare-routine';
import {
  describeRecord,
  formatFieldValue,
  getFieldLabel,
  listRecordedFields,
} from '~/services/describe/fields';
import { formatOption } from '~/services/describe/options';
import { describeCourseSession } from '~/services/describe/summaries';

import { renderAssessment, renderProgressCharts } from './assessments';
import { type PdfContext, renderFields, renderSubheading, renderTable } from './blocks';
import { renderConsent } from './consent';

function renderRoutine({ data }: AppRecord<'skincareRoutine'>, { localizer }: PdfContext): MarkupContent[] {
  const { t } = localizer;
  return ROUTINE_PERIODS.map((period) => {
    const rows = getPeriodSteps(data.steps, period).map((step, index) => [
      `${index + 1}. ${step.product}`,
      formatOption(localizer, 'category', step.category),
      formatOption(localizer, 'frequency', step.frequency),
    ]);
    const table = renderTable([t('routine.product'), t('routine.category'), t('routine.frequency')], rows);
    return table && [renderSubheading(formatOption(localizer, 'period', period)), table];
  });
}

function renderConsultations(
  consultations: AppRecord<'consultation'>[],
  context: PdfContext,
): MarkupContent[] {
  const { localizer } = context;
  const courses = listCourses(consultations);
  return consultations.map((consultation) => [
    renderSubheading(
      localizer.formatDateTime(consultation.data.at),
      describeCourseSession(courses, consultation.id, localizer),
    ),
    renderFields(listRecordedFields(consultation, localizer, ['at', 'course']), context),
  ]);
}

function renderNote(
  { data }: AppRecord<'progressNote'>,
  consultations: AppRecord<'consultation'>[],
  { localizer }: PdfContext,
): MarkupContent {
  const consultation = consultations.find(({ id }) => id === data.consultationId);
  const link =
    consultation &&
    localizer.t('pdf.linkedConsultation', { date: localizer.formatDate(consultation.data.at) });
  return markup`${renderSubheading(localizer.formatDate(data.date), link)}<p>${data.text}</p>`;
}

function renderAppointment(appointment: AppRecord<'appointment'>, context: PdfContext): MarkupContent {
  const { localizer } = context;
  const summary = listRecordedFields(appointment, localizer, ['startAt', 'notes'])
    .map(({ value }) => value)
    .join(' · ');
  return renderFields(
    [
      {
        label: localizer.formatDateTime(appointment.data.startAt),
        value: `${summary}\n${appointment.data.notes}`.trim(),
      },
    ],
    context,
  );
}

function renderRecords(section: SectionType, records: AppRecord[], context: PdfContext): MarkupContent[] {
  const { localizer } = context;
  switch (section) {
    case 'client':
    case 'aestheticProfile':
      return filterByType(records, section).map((record) =>
        renderFields(listRecordedFields(record, localizer), context),
      );
    case 'medicalHistory':
      // An unanswered medical question is printed as such, so that it cannot be read as "none".
      return filterByType(records, section).map((history) =>
        renderFields(
          describeRecord(history, localizer).filter(
            ({ field, value }) => value || !['otherConditions', 'notes'].includes(field),
          ),
          context,
        ),
      );
    case 'facialAssessment':
      return filterByType(records, section).map((assessment) => renderAssessment(assessment, context));
    case 'bodyAssessment': {
      const assessments = filterByType(records, section);
      return [
        ...renderProgressCharts(assessments, context),
        ...assessments.map((assessment) => renderAssessment(assessment, context)),
      ];
    }
    case 'skincareRoutine':
      return filterByType(records, section).flatMap((routine) => renderRoutine(routine, context));
    case 'consultation':
      return renderConsultations(filterByType(records, section), context);
    case 'progressNote':
      return filterByType(records, section).map((note) =>
        renderNote(note, filterByType(records, 'consultation'), context),
      );
    case 'consentForm':
      return filterByType(records, section).map((form) => renderConsent(form, context));
    case 'appointment':
      return filterByType(records, section).map((appointment) => renderAppointment(appointment, context));
  }
}

function renderConflicts({ type, data }: AppRecord, { localizer }: PdfContext): MarkupContent[] {
  return data.conflicts.map(({ field, value }) => {
    const label = localizer.t('conflicts.title', { field: getFieldLabel(type, field, localizer) });
    return markup`<p class="caution"><b>${label}</b>\n${formatFieldValue(field, value, localizer)}</p>`;
  });
}

/** Renders the blocks of one section. `records` holds only the ticked sections' records, so nothing else can appear. */
export function renderSectionBlocks(
  section: SectionType,
  records: AppRecord[],
  context: PdfContext,
): MarkupContent[] {
  return [
    ...renderRecords(section, records, context),
    ...filterByType(records, section).flatMap((record) => renderConflicts(record, context)),
  ];
}
