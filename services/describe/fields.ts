import { joinParts, type Localizer } from '~/lib/localizer';
import type { JsonObject } from '~/models/json';
import { calculateBmi } from '~/models/progress';
import type { RecordData, RecordType, TypedData } from '~/models/records';
import type { Course } from '~/models/records/consultation';
import { FACE_ZONES, type LesionMark, listZoneLesions } from '~/models/records/facial-assessment';
import { isAnsweredNone, type MedicalQuestion, NONE_FLAGS } from '~/models/records/medical-history';
import { getPeriodSteps, ROUTINE_PERIODS, type RoutineStep } from '~/models/records/skincare-routine';

import { appendUnit, findLabel, formatOption, formatOptionList } from './options';

export interface LabelledField {
  field: string;
  label: string;
  /** Blank when nothing is recorded. */
  value: string;
}

function describeStep({ category, frequency }: RoutineStep, localizer: Localizer): string {
  return joinParts(
    formatOption(localizer, 'category', category),
    formatOption(localizer, 'frequency', frequency),
  );
}

function formatSteps(steps: RoutineStep[], localizer: Localizer): string[] {
  return ROUTINE_PERIODS.flatMap((period) => getPeriodSteps(steps, period)).map(
    (step) =>
      `${formatOption(localizer, 'period', step.period)}: ${joinParts(step.product, describeStep(step, localizer))}`,
  );
}

function formatLesionMarks(marks: LesionMark[], localizer: Localizer): string[] {
  return FACE_ZONES.flatMap((zone) => {
    const lesions = listZoneLesions(marks, zone);
    return lesions.length > 0
      ? `${formatOption(localizer, 'zone', zone)}: ${formatOptionList(localizer, 'lesions', lesions)}`
      : [];
  });
}

/** Formats a stored value in her words. Choices and units are found in the locale by the field's name. */
export function formatFieldValue(field: string, value: unknown, localizer: Localizer): string {
  switch (field) {
    case 'date':
    case 'birthDate':
    case 'reviewedAt':
      return localizer.formatDate(value as string);
    case 'at':
    case 'startAt':
      return localizer.formatDateTime(value as string);
    case 'bmi':
      return localizer.formatTenths(value as number);
    case 'course':
      return localizer.t('consultations.coursePlan', {
        name: (value as Course).name,
        count: (value as Course).plannedSessions,
      });
    case 'steps':
      return formatSteps(value as RoutineStep[], localizer).join('\n');
    case 'lesionMarks':
      return formatLesionMarks(value as LesionMark[], localizer).join('\n');
    case 'otherMeasures':
      return (value as RecordData<'bodyAssessment'>['otherMeasures'])
        .map(
          ({ label, cm }) =>
            `${formatOption(localizer, field, label)}: ${appendUnit(localizer, field, localizer.formatNumber(cm))}`,
        )
        .join('\n');
    default:
      return typeof value === 'number' && !(field in localizer.messages.options)
        ? appendUnit(localizer, field, localizer.formatNumber(value))
        : formatOptionList(localizer, field, [value].flat());
  }
}

export function getFieldLabel(type: RecordType, field: string, { messages }: Localizer): string {
  return findLabel(messages.fields[type], field) ?? messages.records[type];
}

/** Lists a record's fields in the order of the locale's `fields` table. Screens and the PDF both show this list. */
export function describeRecord(
  record: TypedData,
  localizer: Localizer,
  omittedFields: string[] = [],
): LabelledField[] {
  const data: JsonObject =
    record.type === 'bodyAssessment'
      ? { ...record.data, bmi: calculateBmi(record.data.weightKg, record.data.heightCm) }
      : record.data;

  function formatField(field: string): string {
    const text =
      data[field] === null || data[field] === '' ? '' : formatFieldValue(field, data[field], localizer);
    if (text !== '') return text;
    const isNone =
      record.type === 'medicalHistory' &&
      field in NONE_FLAGS &&
      isAnsweredNone(record.data, field as MedicalQuestion);
    return isNone ? localizer.t('medical.noneKnown') : '';
  }

  return Object.entries<string>(localizer.messages.fields[record.type])
    .filter(([field]) => !omittedFields.includes(field))
    .map(([field, label]) => ({ field, label, value: formatField(field) }));
}

/** Like describeRecord, without the blank fields. */
export function listRecordedFields(
  record: TypedData,
  localizer: Localizer,
  omittedFields?: string[],
): LabelledField[] {
  return describeRecord(record, localizer, omittedFields).filter(({ value }) => value !== '');
}
