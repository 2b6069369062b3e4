import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { EntryFormProps } from '~/components/entries/entry-form-props';
import { ChoiceField } from '~/components/form/choice-fields';
import { DateTimeField } from '~/components/form/date-fields';
import { NumberField } from '~/components/form/number-field';
import { TextField } from '~/components/form/text-field';
import { useFormSubject, useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { Chip, ChipGroup } from '~/components/ui/chip';
import { Notice } from '~/components/ui/notice';
import { Text } from '~/components/ui/text';
import { useLocalizer } from '~/lib/localizer-context';
import { APPOINTMENT_TYPES, appointmentSchema, MIN_DURATION_MINUTES } from '~/models/records/appointment';
import { getFullName } from '~/models/records/client';
import { getEndTime, suggestStart } from '~/models/scheduling';
import { useDependencies } from '~/providers/dependencies';
import { useAccountQuery, useRecord } from '~/providers/queries';
import { formatFieldValue } from '~/services/describe/fields';
import { listChoices } from '~/services/describe/options';
import { findOverlaps } from '~/services/queries/appointments';

const COMMON_DURATIONS = [30, 45, 60, 90];
const DEFAULT_DURATION = 60;

function OverlapWarning() {
  const { t, formatTime } = useLocalizer();
  const { id } = useFormSubject();
  const [startAt, duration, status] = useWatch({
    control: useRecordFields('appointment').form.control,
    name: ['startAt', 'durationMin', 'status'],
  });
  const slot = {
    startAt,
    durationMin: appointmentSchema.shape.durationMin.safeParse(duration).data ?? MIN_DURATION_MINUTES,
  };
  const { data: overlaps = [] } = useAccountQuery(
    ['overlaps', slot, id],
    ({ database }) => findOverlaps(database, slot, id),
    { keepsPreviousData: true },
  );
  const [first, ...others] = overlaps;
  if (!first || status !== 'scheduled') return null;
  return (
    <Notice
      tone="caution"
      message={
        others.length > 0
          ? t('appointments.moreOverlaps', { total: others.length })
          : t('appointments.overlapAllowed')
      }
    >
      <Text variant="smallLabel" color="caution">
        {t('appointments.overlap', {
          name: getFullName(first.client),
          start: formatTime(first.data.startAt),
          end: formatTime(getEndTime(first.data)),
        })}
      </Text>
    </Notice>
  );
}

function AppointmentFields() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { form, bindField } = useRecordFields('appointment');
  const duration = useWatch({ control: form.control, name: 'durationMin' });
  return (
    <>
      <DateTimeField {...bindField('startAt')} allowsFuture />
      <NumberField {...bindField('durationMin')} unit={t('units.durationMin')} />
      <View className="-mt-2">
        <ChipGroup role="radiogroup" label={t('appointments.commonLengths')}>
          {COMMON_DURATIONS.map((minutes) => (
            <Chip
              key={minutes}
              role="radio"
              label={String(minutes)}
              accessibleName={formatFieldValue('durationMin', minutes, localizer)}
              isSelected={minutes === duration}
              onPress={() => form.setValue('durationMin', minutes, { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      </View>
      <ChoiceField
        {...bindField('type')}
        choices={listChoices(localizer, 'type', APPOINTMENT_TYPES)}
        isRequired
      />
      <TextField {...bindField('notes')} multiline className="min-h-24" />
    </>
  );
}

export function AppointmentForm({ clientId, recordId = null, params = {} }: EntryFormProps) {
  const { clock } = useDependencies();
  const storedStart = useRecord('appointment', recordId ?? '').data?.data.startAt;
  const startAt = params.followUpAt ?? suggestStart(clock.now(), params.day);
  const isRebooked = (newStart: string) => newStart !== storedStart && new Date(newStart) > clock.now();
  return (
    <RecordForm
      type="appointment"
      clientId={clientId}
      recordId={recordId}
      defaults={{
        startAt,
        durationMin: DEFAULT_DURATION,
        type: 'consultation',
      }}
      presets={{
        ...((params.day ?? params.followUpAt) && { startAt }),
        ...(params.followUpAt && { type: 'follow_up' }),
      }}
      getChangesOnSave={(data) => (isRebooked(data.startAt) ? { status: 'scheduled' as const } : {})}
      footerNotice={<OverlapWarning />}
    >
      <AppointmentFields />
    </RecordForm>
  );
}
