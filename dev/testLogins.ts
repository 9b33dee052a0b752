import type { AccessLevel, Credentials } from '@/utils/controller/controllerClient';

/** The simulator's accounts. The strings are distinctive so that the bundle check can find them. */
export const TEST_LOGINS: Record<AccessLevel, Credentials> = {
  read: { login: 'demo-observer', password: 'observe-mm92' },
  readwrite: { login: 'demo-service', password: 'service-mm92' },
};
