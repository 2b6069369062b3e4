import { navigateTo } from '~/components/shell/routes';
import { Button, type ButtonProps, IconButton } from '~/components/ui/button';
import { requestConfirmation } from '~/components/ui/confirm-dialog';
import { LockIcon, PencilIcon } from '~/lib/icons';
import type { Localizer } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { useIsEditingLocked } from '~/providers/account';

async function explainLock({ t }: Localizer): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('subscription.lockedTitle'),
    message: t('subscription.lockedMessage'),
    confirmLabel: t('subscription.open'),
    cancelLabel: t('common.notNow'),
  });
  if (isConfirmed) navigateTo('/settings/subscription');
}

/** A button that leads to a change. While editing is locked, it shows a padlock and explains why instead. */
export function EditButton({ variant = 'primary', ...props }: ButtonProps) {
  const localizer = useLocalizer();
  if (!useIsEditingLocked()) return <Button variant={variant} {...props} />;
  return (
    <Button
      {...props}
      variant={variant === 'primary' ? 'secondary' : variant}
      icon={LockIcon}
      accessibleName={localizer.t('subscription.lockedAction', { action: props.label })}
      onPress={() => explainLock(localizer)}
    />
  );
}

/** The pencil in a screen's header. */
export function EditIconButton({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>) {
  const localizer = useLocalizer();
  if (!useIsEditingLocked()) return <IconButton icon={PencilIcon} label={label} onPress={onPress} />;
  return (
    <IconButton
      icon={LockIcon}
      label={localizer.t('subscription.lockedAction', { action: label })}
      onPress={() => explainLock(localizer)}
    />
  );
}
