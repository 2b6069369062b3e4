import { joinParts, type Localizer } from '~/lib/localizer';
import { type CourseProgress, findCourseSession } from '~/models/courses';
import type { AlertItem } from '~/models/medical-alert';
import type { Series } from '~/models/progress';
import type { AppRecord, EntryType } from '~/models/records';

import { formatFieldValue, listRecordedFields } from './fields';
import { appendUnit, formatOption, formatOptionList } from './options';

/** Returns "Peel course, session 3 of 6", or blank for a consultation outside any course. */
export function describeCourseSession(
  courses: CourseProgress[],
  consultationId: string,
  { t }: Localizer,
): string {
  const session = findCourseSession(courses, consultationId);
  return session
    ? t('consultations.courseSession', {
        name: session.name,
        number: session.sessionNumber,
        total: session.plannedSessions,
      })
    : '';
}

function listSummaryLines(entry: AppRecord<EntryType>, localizer: Localizer): string[] {
  switch (entry.type) {
    case 'consultation': {
      const { products, reason, plan } = entry.data;
      return [products || reason, plan && `${localizer.t('fields.consultation.plan')}: ${plan}`];
    }
    case 'facialAssessment': {
      const { skinType, lesions, notes } = entry.data;
      return [
        joinParts(
          skinType && formatOption(localizer, 'skinType', skinType),
          formatOptionList(localizer, 'lesions', lesions),
        ) || notes,
      ];
    }
    case 'bodyAssessment': {
      const measurements = listRecordedFields(entry, localizer).filter(({ field }) =>
        ['weightKg', 'bmi', 'waistCm', 'hipCm'].includes(field),
      );
      return [joinParts(...measurements.map(({ label, value }) => `${label} ${value}`)) || entry.data.notes];
    }
    case 'progressNote':
      return [entry.data.text];
    case 'consentForm':
      return [entry.data.procedure];
    case 'appointment': {
      const { startAt, durationMin, type, notes } = entry.data;
      return [
        joinParts(
          localizer.formatTime(startAt),
          formatFieldValue('durationMin', durationMin, localizer),
          formatOption(localizer, 'type', type),
        ),
        notes,
      ];
    }
  }
}

/** Returns what a list shows of an entry. */
export function summarizeEntry(
  entry: AppRecord<EntryType>,
  localizer: Localizer,
): { title: string; lines: string[] } {
  const ownTitle =
    (entry.type === 'consultation' && entry.data.treatment) ||
    (entry.type === 'consentForm' && entry.data.title);
  return {
    title: ownTitle || localizer.messages.records[entry.type],
    lines: listSummaryLines(entry, localizer).filter(Boolean),
  };
}

export function describeAlertItem(
  { field, values }: AlertItem,
  localizer: Localizer,
): { label: string; value: string } {
  return {
    label: localizer.messages.medical.sources[field],
    value: formatOptionList(localizer, field, values),
  };
}

export function describeSeries({ measurement, first, latest, change }: Series, localizer: Localizer) {
  const { t, messages, formatChange } = localizer;
  const formatNumber = measurement.field === 'bmi' ? localizer.formatTenths : localizer.formatNumber;
  const withUnit = (number: string) => appendUnit(localizer, measurement.field, number);
  return {
    label:
      measurement.field === 'otherMeasures'
        ? formatOption(localizer, measurement.field, measurement.label)
        : messages.fields.bodyAssessment[measurement.field],
    /** "72 to 70 kg", or the only value. */
    range: withUnit(
      change === null
        ? formatNumber(latest)
        : t('progress.range', { first: formatNumber(first), latest: formatNumber(latest) }),
    ),
    change: change === null ? null : withUnit(formatChange(change)),
  };
}
