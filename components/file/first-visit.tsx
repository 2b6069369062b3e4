import { useState } from 'react';

import { FacialAssessmentForm } from '~/components/assessments/facial-assessment-form';
import { HabitsForm } from '~/components/medical/habits-form';
import { MedicalHistoryForm } from '~/components/medical/medical-history-form';
import { RoutineForm } from '~/components/routine/routine-form';
import { getClientPath, navigateTo } from '~/components/shell/routes';
import { EditButton } from '~/components/subscription/edit-buttons';
import { Button } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { StepProgress } from '~/components/ui/progress-bar';
import { navigateBack } from '~/components/ui/screen';
import { SparklesIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import type { ClientFile } from '~/services/queries/client-file';

const STEPS = [
  { type: 'medicalHistory', Form: MedicalHistoryForm },
  { type: 'aestheticProfile', Form: HabitsForm },
  { type: 'facialAssessment', Form: FacialAssessmentForm },
  { type: 'skincareRoutine', Form: RoutineForm },
] as const;

/** Offered until the file has a consultation or any of the steps' records. */
export function FirstVisitOffer({ file }: { file: ClientFile }) {
  const { t } = useLocalizer();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || file.latest.consultation || STEPS.some(({ type }) => file.latest[type])) return null;
  return (
    <Notice
      tone="primary"
      icon={SparklesIcon}
      title={t('firstVisit.title')}
      message={t('firstVisit.message')}
      actions={
        <>
          <EditButton
            variant="link"
            label={t('firstVisit.start')}
            onPress={() => navigateTo(`${getClientPath(file.client.id)}/first-visit`)}
          />
          <Button variant="link" label={t('common.notNow')} onPress={() => setIsDismissed(true)} />
        </>
      }
    />
  );
}

export function FirstVisitScreen({ clientId }: { clientId: string }) {
  const { t } = useLocalizer();
  const [stepIndex, setStepIndex] = useState(0);
  const { Form } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const finishStep = () => (isLastStep ? navigateBack() : setStepIndex(stepIndex + 1));

  return (
    <Form
      clientId={clientId}
      header={<StepProgress step={stepIndex + 1} total={STEPS.length} name={t('firstVisit.title')} />}
      submitLabel={t(isLastStep ? 'firstVisit.finish' : 'firstVisit.next')}
      secondaryAction={<Button variant="secondary" label={t('firstVisit.skip')} onPress={finishStep} />}
      onSaved={finishStep}
    />
  );
}
