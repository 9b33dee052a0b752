import { randomUUID } from 'node:crypto';

import type { AccessLevel } from '@/utils/controller/controllerClient';

export type TokenRegistry = {
  issueToken: (accessLevel: AccessLevel) => string;
  /** Null for an unknown or expired token. */
  getAccessLevel: (token: string) => AccessLevel | null;
  expireTokens: () => void;
};

export const TOKEN_LIFETIME_MS = 30 * 60 * 1000;

export function createTokenRegistry(): TokenRegistry {
  const grantsByToken = new Map<string, { accessLevel: AccessLevel; expiresAtMs: number }>();

  return {
    issueToken(accessLevel) {
      const token = randomUUID();
      grantsByToken.set(token, { accessLevel, expiresAtMs: Date.now() + TOKEN_LIFETIME_MS });
      return token;
    },
    getAccessLevel(token) {
      const grant = grantsByToken.get(token);
      return grant && Date.now() < grant.expiresAtMs ? grant.accessLevel : null;
    },
    expireTokens() {
      grantsByToken.clear();
    },
  };
}
