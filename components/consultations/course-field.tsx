import { useWatch } from 'react-hook-form';

import { FieldFrame } from '~/components/form/field-frame';
import { NumberField } from '~/components/form/number-field';
import { TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import { Card } from '~/components/ui/card';
import { Chip, ChipGroup } from '~/components/ui/chip';
import { Text } from '~/components/ui/text';
import { PlusIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { listCourses } from '~/models/courses';
import type { AppRecord } from '~/models/records';
import type { Course } from '~/models/records/consultation';
import { useDependencies } from '~/providers/dependencies';

const DEFAULT_PLANNED_SESSIONS = 6;

/** `otherConsultations` are the client's consultations, newest first, without the one in the form. */
export function CourseField({ otherConsultations }: { otherConsultations: AppRecord<'consultation'>[] }) {
  const { t } = useLocalizer();
  const { createId } = useDependencies();
  const { control, setValue } = useRecordFields('consultation').form;
  const [course, at] = useWatch({ control, name: ['course', 'at'] });
  const knownCourses = listCourses(otherConsultations).map((progress) => progress.course);
  const isNewCourse = course !== null && !knownCourses.some(({ id }) => id === course.id);
  const otherSessions = otherConsultations.filter(({ data }) => data.course?.id === course?.id);
  const earlierSessionCount = otherSessions.filter(
    ({ data }) => Date.parse(data.at) <= Date.parse(at),
  ).length;
  const selectCourse = (selected: Course | null) => setValue('course', selected);
  const label = t('fields.consultation.course');

  return (
    <FieldFrame label={label}>
      <ChipGroup role="radiogroup" label={label}>
        {knownCourses.map((known) => (
          <Chip
            key={known.id}
            role="radio"
            label={known.name}
            isSelected={known.id === course?.id}
            onPress={() => selectCourse(known.id === course?.id ? null : known)}
          />
        ))}
        <Chip
          role="radio"
          icon={PlusIcon}
          label={t('consultations.newCourse')}
          isSelected={isNewCourse}
          onPress={() =>
            selectCourse(
              isNewCourse ? null : { id: createId(), name: '', plannedSessions: DEFAULT_PLANNED_SESSIONS },
            )
          }
        />
      </ChipGroup>
      {course !== null && (
        <Card key={course.id} isTinted className="gap-3 px-3">
          <Text variant="smallLabel" color="primary">
            {t('consultations.sessionNumber', { number: earlierSessionCount + 1 })}
          </Text>
          {/* The latest session decides the course's name and length. */}
          {earlierSessionCount === otherSessions.length && (
            <>
              <TextField control={control} name="course.name" label={t('consultations.courseName')} />
              <NumberField
                control={control}
                name="course.plannedSessions"
                label={t('consultations.plannedSessions')}
              />
            </>
          )}
        </Card>
      )}
    </FieldFrame>
  );
}
