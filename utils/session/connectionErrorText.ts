import type { ControllerErrorCode } from '@/utils/controller/controllerClient';
import { MAX_RESPONSE_SIZE_MB } from '@/utils/controller/httpTransport';
import type { Route } from '@/utils/profiles/profile';

type ConnectionErrorText = { title: string; advice: string };

const NETWORK_ADVICE: Record<Route, string> = {
  direct: 'Join the Wi-Fi of this turbine, or check the cable to its service port.',
  park: 'Join the Wi-Fi or VPN of the park network.',
};

const ADDRESS_ADVICE: Record<Route, string> = {
  direct: 'Check the host and port, and that the phone is on the network of this turbine.',
  park: 'Check the host and port, and that the phone is on the park network.',
};

/** The system setting that most often keeps a request from a local address on `platform`. */
function getPlatformAdvice(platform: string): string {
  return platform === 'ios'
    ? 'Allow Local Network for Uptower in the Settings app.'
    : 'Turn off mobile data: Android prefers it to Wi-Fi without internet.';
}

export function getConnectionErrorText(
  errorCode: ControllerErrorCode,
  route: Route,
  platform: string,
): ConnectionErrorText {
  switch (errorCode) {
    case 'credentialsRejected':
    case 'tokenRejected':
      return { title: 'Login failed', advice: 'Check the login and password.' };
    case 'noResponse':
      return {
        title: 'No answer from the controller',
        advice: `${NETWORK_ADVICE[route]} ${getPlatformAdvice(platform)}`,
      };
    case 'notController':
      return {
        title: 'Not a controller',
        advice: `Another device answered at this address. ${ADDRESS_ADVICE[route]}`,
      };
    case 'unconfirmedHost':
      return {
        title: 'Address not confirmed',
        advice: 'Nothing was sent. Confirm that this address is inside the park network.',
      };
    case 'unsupported':
    case 'invalidResponse':
      return {
        title: 'Unexpected answer',
        advice: 'Uptower cannot read what the controller sent. If it is starting up, try again.',
      };
    case 'responseTooLarge':
      return {
        title: 'Answer too large',
        advice: `The answer was above the limit of ${MAX_RESPONSE_SIZE_MB} MB. ${ADDRESS_ADVICE[route]}`,
      };
    case 'cancelled':
      return { title: 'Connection cancelled', advice: 'Try again when you are ready.' };
  }
}
