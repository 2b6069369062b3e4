import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceField, MultiChoiceField } from '~/components/form/choice-fields';
import { TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import type { FormFlowProps } from '~/components/records/record-editor';
import { RecordForm } from '~/components/records/record-form';
import { BelowFold } from '~/components/ui/below-fold';
import { Chip } from '~/components/ui/chip';
import { useLocalizer } from '~/lib/localizer-context';
import {
  CONDITIONS,
  isAnswerBlank,
  isAnsweredNone,
  type MedicalQuestion,
  NONE_FLAGS,
  PREGNANCY_STATUSES,
} from '~/models/records/medical-history';
import { useAccount } from '~/providers/account';
import { useRecord } from '~/providers/queries';
import { listChoices } from '~/services/describe/options';

import { HistoryReviewStatus } from './history-review';

/** Offered only while the answer is blank, so that a tap never erases what she has written. */
function NoneKnownChip({ question }: { question: MedicalQuestion }) {
  const { t } = useLocalizer();
  const { form } = useRecordFields('medicalHistory');
  const { isBlank, isSelected } = useWatch({
    control: form.control,
    compute: (history) => ({
      isBlank: isAnswerBlank(history, question),
      isSelected: isAnsweredNone(history, question),
    }),
  });
  if (!isBlank) return null;
  return (
    <View className="-mt-2 flex-row">
      <Chip
        role="checkbox"
        label={t('medical.noneKnown')}
        accessibleName={`${t(`medical.sources.${question}`)}: ${t('medical.noneKnown')}`}
        isSelected={isSelected}
        onPress={() => form.setValue(NONE_FLAGS[question], !isSelected)}
      />
    </View>
  );
}

function MedicalHistoryFields() {
  const localizer = useLocalizer();
  const { form, bindField } = useRecordFields('medicalHistory');
  const [conditions] = useState(() => [...new Set([...CONDITIONS, ...form.getValues('conditions')])]);
  return (
    <>
      <TextField {...bindField('allergies')} multiline />
      <NoneKnownChip question="allergies" />
      <TextField {...bindField('medications')} multiline autoCorrect={false} />
      <NoneKnownChip question="medications" />
      <ChoiceField
        {...bindField('pregnancy')}
        choices={listChoices(localizer, 'pregnancy', PREGNANCY_STATUSES)}
        appearance="chips"
        isRequired
      />
      <BelowFold>
        <MultiChoiceField
          {...bindField('conditions')}
          choices={listChoices(localizer, 'conditions', conditions)}
        />
        <NoneKnownChip question="conditions" />
        <TextField {...bindField('otherConditions')} multiline />
        <TextField {...bindField('surgeries')} multiline />
        <TextField {...bindField('notes')} multiline className="min-h-28" />
      </BelowFold>
    </>
  );
}

export function MedicalHistoryForm({ clientId, ...flow }: FormFlowProps & { clientId: string }) {
  const { clock } = useAccount();
  const history = useRecord('medicalHistory', clientId).data;
  return (
    <RecordForm
      {...flow}
      type="medicalHistory"
      clientId={clientId}
      recordId={clientId}
      getChangesOnSave={() => ({ reviewedAt: clock.now().toISOString() })}
    >
      {history && <HistoryReviewStatus history={history} />}
      <MedicalHistoryFields />
    </RecordForm>
  );
}
