import { type Language, RESET_CODE_TTL_MINUTES } from '~/models/auth';

const MESSAGES: Record<Language, { subject: string; introduction: string; closing: string }> = {
  en: {
    subject: 'Your Lozana password reset code',
    introduction: 'Enter this code in Lozana to choose a new password:',
    closing: `It works once, within ${RESET_CODE_TTL_MINUTES} minutes. If you did not ask for it, ignore this message: your password has not changed.`,
  },
  es: {
    subject: 'Tu código para cambiar la contraseña de Lozana',
    introduction: 'Escribe este código en Lozana para elegir una contraseña nueva:',
    closing: `Sirve una sola vez, durante ${RESET_CODE_TTL_MINUTES} minutos. Si no lo has pedido, ignora este mensaje: tu contraseña no ha cambiado.`,
  },
};

export function buildResetMessage(language: Language, code: string): { subject: string; text: string } {
  const { subject, introduction, closing } = MESSAGES[language];
  return { subject, text: `${introduction}\n\n${code}\n\n${closing}\n` };
}
