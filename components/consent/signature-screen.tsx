import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAction } from '~/components/shell/use-action';
import { Button } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { BackButton, Screen } from '~/components/ui/screen';
import { Heading, Text } from '~/components/ui/text';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { CONTENT_COLUMN } from '~/lib/theme';
import { hasEnoughInk } from '~/models/consent';
import { useDependencies } from '~/providers/dependencies';
import type { Signature } from '~/services/consent/signing';
import type { SignaturePadHandle } from '~/services/dependencies';
import type { SignerDescription } from '~/services/describe/signers';

interface SignatureScreenProps {
  formTitle: string;
  signer: SignerDescription;
  onSave: (signature: Signature) => Promise<void>;
  onBack: () => void;
}

/** The full-screen pad. It refuses an empty pad and a single dot. */
export function SignatureScreen({ formTitle, signer, onSave, onBack }: SignatureScreenProps) {
  const { t } = useLocalizer();
  const { SignaturePad } = useDependencies();
  const { width } = useWindowDimensions();
  const padRef = useRef<SignaturePadHandle>(null);
  const [clearCount, setClearCount] = useState(0);
  const [isInkMissing, setIsInkMissing] = useState(false);
  const { runAction, isBusy, errorMessage } = useAction({ hasInlineError: true });
  const problem = errorMessage ?? (isInkMissing ? t('consent.inkMissing') : null);

  async function saveSignature(): Promise<void> {
    const signature = await padRef.current?.readSignature();
    const isValid = signature !== undefined && hasEnoughInk(signature.strokes);
    setIsInkMissing(!isValid);
    if (isValid) await onSave(signature);
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button variant="secondary" label={t('common.clear')} onPress={() => setClearCount(clearCount + 1)} />
      <Button
        label={t('consent.saveSignature')}
        isBusy={isBusy}
        onPress={() => runAction(saveSignature)}
        className="flex-1"
      />
    </View>
  );

  return (
    <Screen title={t('consent.signature')} leftAction={<BackButton onPress={onBack} />} footer={footer}>
      <View className="flex-1 gap-1 pb-3" style={CONTENT_COLUMN}>
        <Heading variant="title" numberOfLines={2}>
          {signer.name}
        </Heading>
        <Text variant="small" numberOfLines={2}>
          {joinParts(signer.role, formTitle)}
        </Text>
        <View className="mt-2 flex-1 overflow-hidden rounded-2xl border border-input">
          <View role="img" aria-label={t('consent.pad')} className="flex-1">
            {/* The pad does not rescale its ink, so a rotation clears it. */}
            <SignaturePad key={`${clearCount}/${width}`} ref={padRef} />
          </View>
          <View className="pointer-events-none absolute inset-x-6 top-2/3 border-t border-chip-border pt-2">
            <Text variant="small" className="text-center">
              {t('consent.signHere')}
            </Text>
          </View>
          {/* Laid over the pad, because resizing the pad would move the ink. */}
          {problem !== null && (
            <View className="pointer-events-none absolute inset-x-3 top-3">
              <Notice tone="alert" message={problem} />
            </View>
          )}
        </View>
      </View>
    </Screen>
  );
}
