import { describeReview } from '~/components/medical/history-review';
import { capitalizeText, joinParts, type Localizer } from '~/lib/localizer';
import type { AppRecord, SectionType } from '~/models/records';
import { getPeriodSteps } from '~/models/records/skincare-routine';
import { formatOption } from '~/services/describe/options';
import { describeSeries } from '~/services/describe/summaries';
import { describeNextAppointment } from '~/services/describe/visits';
import type { ClientFile } from '~/services/queries/client-file';

function summarizeHabits(
  { data, updatedAt }: AppRecord<'aestheticProfile'>,
  { t, formatNumber, formatRelativeDate }: Localizer,
): string {
  const summary = joinParts(
    data.sunExposure && t(`file.sun.${data.sunExposure}`),
    data.waterLitres !== null && t('file.water', { litres: formatNumber(data.waterLitres) }),
  );
  return summary || t('file.updated', { date: formatRelativeDate(updatedAt) });
}

function summarizeMeasurements({ measurements }: ClientFile, localizer: Localizer): string {
  const series = measurements.find(({ change }) => change !== null) ?? measurements[0];
  if (!series) return '';
  const { label, change, range } = describeSeries(series, localizer);
  return `${label} ${change ?? range}`;
}

/** Returns the line that a section's tile shows. */
export function summarizeSection(
  section: Exclude<SectionType, 'client'>,
  file: ClientFile,
  localizer: Localizer,
): string {
  const { t, formatRelativeDate } = localizer;
  const record = file.latest[section];
  switch (record?.type) {
    case undefined:
      return t(section === 'appointment' ? 'clients.nothingBooked' : 'common.notRecorded');
    case 'medicalHistory':
      return describeReview(record, localizer);
    case 'aestheticProfile':
      return summarizeHabits(record, localizer);
    case 'facialAssessment':
      return capitalizeText(
        joinParts(
          record.data.skinType && formatOption(localizer, 'skinType', record.data.skinType),
          formatRelativeDate(record.data.date),
        ),
      );
    case 'skincareRoutine':
      return t('file.routineSteps', {
        morning: getPeriodSteps(record.data.steps, 'am').length,
        evening: getPeriodSteps(record.data.steps, 'pm').length,
      });
    case 'bodyAssessment':
      return summarizeMeasurements(file, localizer) || capitalizeText(formatRelativeDate(record.data.date));
    case 'consultation':
      return t('file.totalAndLast', {
        total: file.consultationCount,
        date: formatRelativeDate(record.data.at),
      });
    case 'progressNote':
      return t('file.totalAndLast', { total: file.noteCount, date: formatRelativeDate(record.data.date) });
    case 'consentForm': {
      const unfinishedCount = file.consentCount - file.completedConsentCount;
      return joinParts(
        file.completedConsentCount > 0 && t('file.completedConsents', { count: file.completedConsentCount }),
        unfinishedCount > 0 && t('file.unfinishedConsents', { total: unfinishedCount }),
      );
    }
    case 'appointment':
      return describeNextAppointment(file, localizer);
  }
}
