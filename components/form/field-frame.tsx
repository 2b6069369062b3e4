import { type ReactNode, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { CircleAlertIcon } from '~/lib/icons';

import { RevealFieldContext } from './form-screen';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** The field scrolls into view whenever this changes to a non-null value. */
  revealKey?: string | null;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, revealKey, children }: FieldFrameProps) {
  const frameRef = useRef<View>(null);
  const revealField = useContext(RevealFieldContext);
  const { submitCount } = useFormState();
  const revealIfInvalid = useEffectEvent(() => {
    if (error && frameRef.current) revealField(frameRef.current);
  });
  useEffect(() => revealIfInvalid(), [submitCount]);
  useEffect(() => {
    if (revealKey && frameRef.current) revealField(frameRef.current);
  }, [revealKey, revealField]);

  return (
    <View ref={frameRef} collapsable={false} className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
          <Icon icon={CircleAlertIcon} color="alert" size={16} />
          <Text variant="small" color="alert" className="flex-1">
            {error}
          </Text>
        </View>
      ) : (
        hint !== undefined && <Text variant="small">{hint}</Text>
      )}
    </View>
  );
}
