import type { Professional, TokenPair } from '~/models/auth';
import type { Platform } from '~/services/platform';

const PROFESSIONAL_KEY = 'session.professional';
const TOKENS_KEY = 'session.tokens';

export interface StoredSession {
  professional: Professional;
  tokens: TokenPair;
}

export function storeTokens({ secrets }: Platform, { accessToken, refreshToken }: TokenPair): Promise<void> {
  return secrets.setItem(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }));
}

export function storeProfessional({ preferences }: Platform, professional: Professional): Promise<void> {
  return preferences.setItem(PROFESSIONAL_KEY, JSON.stringify(professional));
}

export async function clearStoredSession({ secrets, preferences }: Platform): Promise<void> {
  await preferences.removeItem(PROFESSIONAL_KEY);
  await secrets.removeItem(TOKENS_KEY);
}

export async function readStoredSession(platform: Platform): Promise<StoredSession | null> {
  const [professional, tokens] = await Promise.all([
    platform.preferences.getItem(PROFESSIONAL_KEY),
    platform.secrets.getItem(TOKENS_KEY),
  ]);
  if (professional && tokens) {
    return {
      professional: JSON.parse(professional) as Professional,
      tokens: JSON.parse(tokens) as TokenPair,
    };
  }
  // The iOS keychain survives a reinstall and preferences do not, so tokens alone are left from an earlier install.
  await clearStoredSession(platform);
  return null;
}
