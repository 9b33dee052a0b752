import type { ControllerResult } from '@/utils/controller/controllerClient';

export type Reachability =
  'checking' | 'reachable' | 'noResponse' | 'notController' | 'unconfirmedHost';

/** `result` comes from a probe or from a login, which starts with a probe. */
export function getReachability(result: ControllerResult<unknown>): Reachability {
  if (result.isOk) return 'reachable';
  switch (result.errorCode) {
    case 'noResponse':
    case 'notController':
    case 'unconfirmedHost':
      return result.errorCode;
    case 'responseTooLarge':
      return 'notController';
    case 'cancelled':
      return 'checking';
    case 'credentialsRejected':
    case 'tokenRejected':
    case 'unsupported':
    case 'invalidResponse':
      return 'reachable';
  }
}

export function shouldWarnAboutNetwork(
  reachabilities: Reachability[],
  hasLocalNetwork: boolean,
): boolean {
  // A response outranks hasLocalNetwork, which Android reports as false on Wi-Fi without internet.
  if (reachabilities.includes('reachable')) return false;
  if (!hasLocalNetwork) return true;
  return reachabilities.includes('noResponse') && !reachabilities.includes('checking');
}
