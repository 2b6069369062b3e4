import * as AlertDialog from '@rn-primitives/alert-dialog';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import type { Localizer } from '~/lib/localizer';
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

export function requestDeleteConfirmation(
  t: Localizer['t'],
  question: Pick<Question, 'title' | 'message'>,
): Promise<boolean> {
  return requestConfirmation({ ...question, confirmLabel: t('common.delete'), isDestructive: true });
}

function ConfirmDialog({ question }: { question: Question }) {
  const { t } = useLocalizer();
  return (
    <AlertDialog.Root open onOpenChange={() => closeConfirmDialog()}>
      <AlertDialog.Portal>
        <AlertDialog.Overlay
          accessibilityViewIsModal
          className="absolute inset-0 items-center justify-center bg-foreground/50 p-5"
        >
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

/** Shows the current question over `children`, and hides them from screen readers meanwhile. */
export function ConfirmDialogHost({ children }: { children: ReactNode }) {
  const question = useDialogStore((state) => state.question);
  return (
    <>
      <View aria-hidden={question !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {question && <ConfirmDialog question={question} />}
    </>
  );
}
