import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useRecordFields } from '~/components/records/form-context';
import { Chip } from '~/components/ui/chip';
import { RepeatIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useClientRecords } from '~/providers/queries';
import { formatFieldValue } from '~/services/describe/fields';

/** Offers the last recorded height while the field is blank, because an entry's BMI needs its own height. */
export function LastHeightChip({ clientId }: { clientId: string }) {
  const localizer = useLocalizer();
  const { control, setValue } = useRecordFields('bodyAssessment').form;
  const currentHeight = useWatch({ control, name: 'heightCm' });
  const { data: assessments = [] } = useClientRecords(clientId, 'bodyAssessment');
  const lastHeight = assessments.map(({ data }) => data.heightCm).find((height) => height !== null);
  if (currentHeight !== null || lastHeight === undefined) return null;
  return (
    <View className="-mt-2 flex-row justify-end">
      <Chip
        icon={RepeatIcon}
        label={localizer.t('body.sameHeight', {
          height: formatFieldValue('heightCm', lastHeight, localizer),
        })}
        onPress={() => setValue('heightCm', lastHeight)}
      />
    </View>
  );
}
