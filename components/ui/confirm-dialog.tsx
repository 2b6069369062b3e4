import * as AlertDialog from '@rn-primitives/alert-dialog';
import { Keyboard, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { useLocalizer } from '~/lib/localizer-context';

import { Button } from './button';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const useDialogStore = create<{ question?: Question; resolve?: (isConfirmed: boolean) => void }>(() => ({}));

export function closeConfirmDialog(isConfirmed = false): void {
  useDialogStore.getState().resolve?.(isConfirmed);
  useDialogStore.setState({}, true);
}

/** Asks a question in the app's one dialog. Resolves to false when it is cancelled or dismissed. */
export function requestConfirmation(question: Question): Promise<boolean> {
  closeConfirmDialog();
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ question, resolve }));
}

export function ConfirmDialogHost() {
  const { t } = useLocalizer();
  const question = useDialogStore((state) => state.question);
  if (!question) return null;
  return (
    <AlertDialog.Root open onOpenChange={() => closeConfirmDialog()}>
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="absolute inset-0 items-center justify-center bg-foreground/50 p-5">
          <AlertDialog.Content className="w-full max-w-sm gap-2 rounded-3xl bg-background p-5">
            <ScrollView className="max-h-96" contentContainerClassName="gap-2">
              <AlertDialog.Title>
                <Text variant="title">{question.title}</Text>
              </AlertDialog.Title>
              <AlertDialog.Description>
                <Text color="muted-foreground">{question.message}</Text>
              </AlertDialog.Description>
            </ScrollView>
            <View className="mt-3 gap-2">
              <Button
                variant={question.isDestructive ? 'danger' : 'primary'}
                label={question.confirmLabel}
                onPress={() => closeConfirmDialog(true)}
              />
              <Button
                variant="secondary"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={() => closeConfirmDialog()}
              />
            </View>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
