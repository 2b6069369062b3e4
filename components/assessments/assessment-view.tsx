import { View } from 'react-native';

import { EntryLayout, type EntryViewProps } from '~/components/entries/entry-layout';
import { PhotoGrid } from '~/components/photos/photo-grid';
import { Card } from '~/components/ui/card';
import { FieldList } from '~/components/ui/field-list';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { useIsCompact } from '~/lib/text-size';
import { FACE_ZONES, type LesionMark, listZoneLesions } from '~/models/records/facial-assessment';
import { describeRecord } from '~/services/describe/fields';
import { formatOptionList } from '~/services/describe/options';

import { FaceMap } from './face-map';

function FaceMapCard({ marks }: { marks: LesionMark[] }) {
  const localizer = useLocalizer();
  const isCompact = useIsCompact();
  if (marks.length === 0) return null;
  return (
    <Card className={isCompact ? 'gap-4' : 'flex-row items-center gap-4'}>
      <View className="w-40 self-center">
        <FaceMap marks={marks} />
      </View>
      <View aria-hidden className="shrink gap-2">
        {FACE_ZONES.filter((zone) => marks.some((mark) => mark.zone === zone)).map((zone) => (
          <View key={zone}>
            <Text variant="small">{localizer.t(`options.zone.${zone}`)}</Text>
            <Text>{formatOptionList(localizer, 'lesions', listZoneLesions(marks, zone))}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function AssessmentView({ entry, client }: EntryViewProps<'facialAssessment' | 'bodyAssessment'>) {
  const fields = describeRecord(entry, useLocalizer(), ['date', 'lesionMarks']).filter(
    ({ field, value }) => field !== 'bmi' || value !== '',
  );
  return (
    <EntryLayout entry={entry} client={client}>
      <PhotoGrid photoIds={entry.data.photoIds} />
      {entry.type === 'facialAssessment' && <FaceMapCard marks={entry.data.lesionMarks} />}
      <FieldList fields={fields} />
    </EntryLayout>
  );
}
