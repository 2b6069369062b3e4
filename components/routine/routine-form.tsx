import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { SharePdfButton } from '~/components/export/share-pdf-button';
import { CautionNotice } from '~/components/medical/caution-notice';
import { useRecordFields } from '~/components/records/form-context';
import type { FormFlowProps } from '~/components/records/record-editor';
import { RecordForm } from '~/components/records/record-form';
import { Button } from '~/components/ui/button';
import { Heading, Text } from '~/components/ui/text';
import { PlusIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { findRoutineCautions, listFindings } from '~/models/cautions';
import { isJsonEqual } from '~/models/json';
import { getBlankData } from '~/models/records/blank-data';
import { LIST_MAX_LENGTH } from '~/models/records/fields';
import { ROUTINE_PERIODS, type RoutinePeriod, type RoutineStep } from '~/models/records/skincare-routine';
import { useRecord } from '~/providers/queries';

import { RoutineStepCard } from './routine-step-card';

interface SavedRoutineProps {
  clientId: string;
  savedSteps: RoutineStep[];
}

/** The sheet is printed from the saved routine, so it is offered only while the form matches it. */
function ShareRoutineButton({
  clientId,
  savedSteps,
  displayedSteps,
}: SavedRoutineProps & { displayedSteps?: RoutineStep[] }) {
  const { t } = useLocalizer();
  if (savedSteps.length === 0) return null;
  const isSaved = isJsonEqual(savedSteps, displayedSteps ?? savedSteps);
  return (
    <SharePdfButton
      label={t(isSaved ? 'routine.share' : 'routine.saveToShare')}
      disabled={!isSaved}
      request={{ clientId, sections: ['skincareRoutine'], recordId: clientId }}
    />
  );
}

function RoutineSummary({ clientId, savedSteps }: SavedRoutineProps) {
  const steps = useWatch({ control: useRecordFields('skincareRoutine').form.control, name: 'steps' });
  const history = useRecord('medicalHistory', clientId).data?.data;
  return (
    <>
      <CautionNotice
        subject="routine"
        findings={findRoutineCautions(
          listFindings({ history, routine: { ...getBlankData('skincareRoutine'), steps } }),
        )}
      />
      <ShareRoutineButton clientId={clientId} savedSteps={savedSteps} displayedSteps={steps} />
    </>
  );
}

function RoutineSteps() {
  const { t } = useLocalizer();
  const { form } = useRecordFields('skincareRoutine');
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: 'steps' });

  function listRows(period: RoutinePeriod) {
    return fields
      .map((field, index) => ({ ...field, index }))
      .filter((row) => row.period === period)
      .sort((first, second) => first.order - second.order);
  }

  function moveStep(period: RoutinePeriod, position: number, offset: number): void {
    const indexes = listRows(period).map((row) => row.index);
    const movedIndexes = indexes.splice(position, 1);
    indexes.splice(position + offset, 0, ...movedIndexes);
    replace(
      form
        .getValues('steps')
        .map((step, index) => (step.period === period ? { ...step, order: indexes.indexOf(index) } : step)),
    );
  }

  function addStep(period: RoutinePeriod): void {
    const order = (listRows(period).at(-1)?.order ?? -1) + 1;
    append({ period, order, product: '', category: '', frequency: '' }, { shouldFocus: false });
  }

  return ROUTINE_PERIODS.map((period) => {
    const rows = listRows(period);
    return (
      <View key={period} role="group" aria-label={t(`options.period.${period}`)} className="gap-3">
        <Heading variant="title">{t(`options.period.${period}`)}</Heading>
        {rows.length === 0 && <Text color="muted-foreground">{t(`routine.empty.${period}`)}</Text>}
        {rows.map(({ id, index }, position) => (
          <RoutineStepCard
            key={id}
            index={index}
            stepNumber={position + 1}
            isLast={position === rows.length - 1}
            onMove={(offset) => moveStep(period, position, offset)}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t(`routine.add.${period}`)}
          disabled={fields.length >= LIST_MAX_LENGTH}
          onPress={() => addStep(period)}
        />
      </View>
    );
  });
}

export function RoutineForm({ clientId, ...flow }: FormFlowProps & { clientId: string }) {
  const savedSteps = useRecord('skincareRoutine', clientId).data?.data.steps ?? [];
  return (
    <RecordForm
      {...flow}
      type="skincareRoutine"
      clientId={clientId}
      recordId={clientId}
      readOnlyActions={<ShareRoutineButton clientId={clientId} savedSteps={savedSteps} />}
    >
      <RoutineSummary clientId={clientId} savedSteps={savedSteps} />
      <RoutineSteps />
    </RecordForm>
  );
}
