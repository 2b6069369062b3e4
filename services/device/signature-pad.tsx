import { toByteArray } from 'base64-js';
import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { colors } from '~/lib/theme';
import { hasEnoughInk, type Stroke } from '~/models/consent';
import type { SignaturePadProps } from '~/services/dependencies';
import { rejectAfterTimeout } from '~/services/promises';

const REPLY_TIMEOUT_MS = 10_000;

const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({ ref }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  const resolveReply = useRef<(message: string) => void>(null);

  /** The web view answers a command with a message. It sends none while it is still loading. */
  function sendCommand(command: 'getData' | 'readSignature'): Promise<string> {
    const reply = new Promise<string>((resolve) => (resolveReply.current = resolve));
    canvasRef.current?.[command]();
    return rejectAfterTimeout(reply, REPLY_TIMEOUT_MS);
  }

  useImperativeHandle(ref, () => ({
    async readSignature() {
      const groups = JSON.parse(await sendCommand('getData')) as { points: Stroke }[];
      const strokes = groups.map((group) => group.points);
      const dataUri = hasEnoughInk(strokes) ? await sendCommand('readSignature') : '';
      return { strokes, png: toByteArray(dataUri.slice(dataUri.indexOf(',') + 1)) };
    },
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      trimWhitespace
      penColor={colors.foreground}
      minWidth={1.2}
      maxWidth={3}
      webStyle={WEB_STYLE}
      onGetData={(message) => resolveReply.current?.(message)}
      onOK={(message) => resolveReply.current?.(message)}
    />
  );
}
