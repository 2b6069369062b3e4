import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { MultiChoiceField } from '~/components/form/choice-fields';
import { FieldFrame } from '~/components/form/field-frame';
import { useRecordFields } from '~/components/records/form-context';
import { Card } from '~/components/ui/card';
import { Chip, ChipGroup } from '~/components/ui/chip';
import { Text } from '~/components/ui/text';
import { toggleItem } from '~/lib/lists';
import { useLocalizer } from '~/lib/localizer-context';
import { type FaceZone, type LesionMark, LESIONS, listZoneLesions } from '~/models/records/facial-assessment';
import { formatFieldValue } from '~/services/describe/fields';
import { listChoices } from '~/services/describe/options';

import { FaceZonePicker } from './face-map';

/** The lesion list and the face map, kept consistent: the list always includes every lesion marked on the map. */
export function LesionFields() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { form, bindField } = useRecordFields('facialAssessment');
  const [lesions, marks] = useWatch({ control: form.control, name: ['lesions', 'lesionMarks'] });
  const [zone, setZone] = useState<FaceZone | null>(null);
  const choices = listChoices(localizer, 'lesions', LESIONS);

  function toggleMark(mark: LesionMark): void {
    form.setValue('lesionMarks', toggleItem(marks, mark));
    if (!lesions.includes(mark.lesion)) form.setValue('lesions', [...lesions, mark.lesion]);
  }

  return (
    <>
      <MultiChoiceField
        {...bindField('lesions')}
        choices={choices}
        onToggle={(lesion) =>
          form.setValue(
            'lesionMarks',
            marks.filter((mark) => mark.lesion !== lesion),
          )
        }
      />
      <FieldFrame
        label={t('fields.facialAssessment.lesionMarks')}
        hint={formatFieldValue('lesionMarks', marks, localizer) || undefined}
        revealKey={zone}
      >
        <Text variant="small">{t('facial.mapHint')}</Text>
        <FaceZonePicker
          marks={marks}
          selectedZone={zone}
          onSelect={(selectedZone) => setZone(selectedZone === zone ? null : selectedZone)}
        />
        {zone !== null && (
          <Card isTinted className="gap-2 px-3">
            <Text variant="label" aria-live="polite">
              {t(`options.zone.${zone}`)}
            </Text>
            <ChipGroup label={t(`options.zone.${zone}`)}>
              {choices.map(({ value: lesion, label }) => (
                <Chip
                  key={lesion}
                  role="checkbox"
                  label={label}
                  isSelected={listZoneLesions(marks, zone).includes(lesion)}
                  onPress={() => toggleMark({ zone, lesion })}
                />
              ))}
            </ChipGroup>
          </Card>
        )}
      </FieldFrame>
    </>
  );
}
