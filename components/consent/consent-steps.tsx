import { StepProgress } from '~/components/ui/progress-bar';
import { useLocalizer } from '~/lib/localizer-context';

const STEPS = ['write', 'clientSigns', 'professionalSigns'] as const;

export function ConsentSteps({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useLocalizer();
  return (
    <StepProgress step={STEPS.indexOf(step) + 1} total={STEPS.length} name={t(`consent.steps.${step}`)} />
  );
}
