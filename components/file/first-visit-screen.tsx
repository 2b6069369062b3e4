import { type ComponentType, useState } from 'react';

import { FacialAssessmentForm } from '~/components/assessments/facial-assessment-form';
import type { EntryFormProps } from '~/components/entries/entry-form-props';
import { HabitsForm } from '~/components/medical/habits-form';
import { MedicalHistoryForm } from '~/components/medical/medical-history-form';
import { RoutineForm } from '~/components/routine/routine-form';
import { useAction } from '~/components/shell/use-action';
import { useRunWhenFocused } from '~/components/shell/use-run-when-focused';
import { StepProgress } from '~/components/ui/progress-bar';
import { navigateBack } from '~/components/ui/screen';
import { useLocalizer } from '~/lib/localizer-context';
import { useAccount } from '~/providers/account';
import { closeFirstVisit } from '~/services/first-visit';

const STEP_FORMS: ComponentType<EntryFormProps>[] = [
  MedicalHistoryForm,
  HabitsForm,
  FacialAssessmentForm,
  RoutineForm,
];

export function FirstVisitScreen({ clientId }: { clientId: string }) {
  const { t } = useLocalizer();
  const account = useAccount();
  const { runAction } = useAction();
  const runWhenFocused = useRunWhenFocused();
  const [stepIndex, setStepIndex] = useState(0);
  // Going back to a saved step edits its record instead of adding another.
  const [savedIdsByStep, setSavedIdsByStep] = useState<Record<number, string>>({});
  const Form = STEP_FORMS[stepIndex] ?? MedicalHistoryForm;
  const isLastStep = stepIndex === STEP_FORMS.length - 1;

  function finishStep(savedId?: string): void {
    if (isLastStep)
      return void runAction(() =>
        closeFirstVisit(account, clientId).then(() => runWhenFocused(navigateBack)),
      );
    if (savedId) setSavedIdsByStep({ ...savedIdsByStep, [stepIndex]: savedId });
    setStepIndex(stepIndex + 1);
  }

  return (
    <Form
      clientId={clientId}
      recordId={savedIdsByStep[stepIndex]}
      header={<StepProgress step={stepIndex + 1} total={STEP_FORMS.length} name={t('firstVisit.title')} />}
      submitLabel={t(isLastStep ? 'firstVisit.finish' : 'firstVisit.next')}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      onSkip={() => finishStep()}
      onSaved={finishStep}
    />
  );
}
