import { useRecordFields } from '~/components/records/form-context';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { RepeatIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { hasSessionsLeft, listCourses } from '~/models/courses';
import type { AppRecord } from '~/models/records';

const REPEATED_FIELDS = ['reason', 'treatment', 'products'] as const;

/** Shows the last plan, and fills in the form from the last session. `consultations` is newest first. */
export function LastSessionCard({ consultations }: { consultations: AppRecord<'consultation'>[] }) {
  const { t, formatRelativeDate } = useLocalizer();
  const { getValues, setValue } = useRecordFields('consultation').form;
  const lastSession = consultations[0]?.data;
  const lastPlanned = consultations.find(({ data }) => data.plan !== '')?.data;
  if (!lastSession) return null;

  /** Fills in only blank fields, so that nothing she has typed is replaced. */
  const repeatSession = () => {
    for (const field of REPEATED_FIELDS)
      if (getValues(field).trim() === '') setValue(field, lastSession[field]);
    const progress = listCourses(consultations).find(({ course }) => course.id === lastSession.course?.id);
    if (progress && hasSessionsLeft(progress) && getValues('course') === null)
      setValue('course', progress.course);
  };

  return (
    <Card isTinted className="gap-0.5 px-3.5">
      <Text variant="small">
        {t(lastPlanned ? 'consultations.lastPlan' : 'file.lastSession', {
          date: formatRelativeDate((lastPlanned ?? lastSession).at),
        })}
      </Text>
      <Text>{lastPlanned?.plan ?? (lastSession.treatment || t('common.notRecorded'))}</Text>
      <Button
        variant="secondary"
        icon={RepeatIcon}
        label={t('consultations.repeat')}
        onPress={repeatSession}
        className="mt-2"
      />
    </Card>
  );
}
