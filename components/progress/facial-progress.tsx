import { View } from 'react-native';

import { FaceMap } from '~/components/assessments/face-map';
import { Card } from '~/components/ui/card';
import { FieldList } from '~/components/ui/field-list';
import { Heading, Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { compareFacialAssessments } from '~/models/facial-changes';
import type { RecordData } from '~/models/records';
import { formatOption, formatOptionList } from '~/services/describe/options';

type FacialAssessment = RecordData<'facialAssessment'>;

export function FacialProgress({ first, latest }: { first: FacialAssessment; latest: FacialAssessment }) {
  const localizer = useLocalizer();
  const { t, formatShortDate } = localizer;
  const { changedFields, lesions } = compareFacialAssessments(first, latest);
  const changes = [
    ...changedFields.map((field) => ({
      label: t(`fields.facialAssessment.${field}`),
      value: t('progress.thenAndNow', {
        first: formatOption(localizer, field, first[field]),
        latest: formatOption(localizer, field, latest[field]),
      }),
    })),
    ...(['cleared', 'appeared', 'remaining'] as const).map((kind) => ({
      label: t(`progress.lesions.${kind}`),
      value: formatOptionList(localizer, 'lesions', lesions[kind]),
    })),
  ].filter(({ value }) => value !== '');

  return (
    <>
      <Heading className="mt-2">{t('progress.skinSince', { date: formatShortDate(first.date) })}</Heading>
      {first.lesionMarks.length + latest.lesionMarks.length > 0 && (
        <Card className="flex-row gap-4">
          {[first, latest].map((assessment, index) => (
            <View key={index} className="flex-1 gap-2">
              <FaceMap marks={assessment.lesionMarks} />
              <Text variant="small" className="text-center">
                {formatShortDate(assessment.date)}
              </Text>
            </View>
          ))}
        </Card>
      )}
      {changes.length > 0 ? (
        <FieldList fields={changes} />
      ) : (
        <Text color="muted-foreground">{t('progress.noChange')}</Text>
      )}
    </>
  );
}
