import { Keyboard, View } from 'react-native';

import { useAction } from '~/components/shell/use-action';
import { Button } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { useLocalizer } from '~/lib/localizer-context';

interface SaveActionsProps {
  submitLabel: string | undefined;
  onSave: () => Promise<void>;
  onSkip: (() => void) | undefined;
}

/** A record form's buttons and its failed-save notice. The state is kept here, so that saving does not redraw the form. */
export function SaveActions({ submitLabel, onSave, onSkip }: SaveActionsProps) {
  const { t } = useLocalizer();
  const { runAction, errorMessage } = useAction({ hasInlineError: true });

  function submitForm(): void {
    Keyboard.dismiss();
    void runAction(onSave);
  }

  return (
    <>
      {errorMessage !== null && <Notice tone="alert" title={t('form.saveFailed')} message={errorMessage} />}
      <View className="flex-row gap-2">
        {onSkip && <Button variant="secondary" label={t('firstVisit.skip')} onPress={onSkip} />}
        <Button label={submitLabel ?? t('common.save')} onPress={submitForm} className="flex-1" />
      </View>
    </>
  );
}
