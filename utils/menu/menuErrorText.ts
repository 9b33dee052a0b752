import { MAX_RESPONSE_SIZE_MB } from '@/utils/controller/httpTransport';
import { MAX_MENU_DEPTH, MAX_MENU_NODE_COUNT } from '@/utils/menu/menu';
import type { MenuErrorCode } from '@/utils/menu/menuStore';

type MenuErrorText = { title: string; message: string };

function getLimitText(limit: string): MenuErrorText {
  return {
    title: 'The menu is too large',
    message: `It is above the limit of ${limit}. Ask the controller's vendor for a smaller menu. Panel and Trends still work.`,
  };
}

export function getMenuErrorText(errorCode: MenuErrorCode): MenuErrorText {
  const title = 'Could not load the menu';
  switch (errorCode) {
    case 'tooManyNodes':
      return getLimitText(`${MAX_MENU_NODE_COUNT.toLocaleString('en-US')} nodes`);
    case 'tooManyLevels':
      return getLimitText(`${MAX_MENU_DEPTH} levels`);
    case 'responseTooLarge':
      return getLimitText(`${MAX_RESPONSE_SIZE_MB} MB`);
    case 'invalidResponse':
      return {
        title,
        message: 'It arrived incomplete or in a form that the app cannot read. Try again.',
      };
    case 'noResponse':
      return {
        title,
        message: 'Check the connection. On a slow link, raise the request timeout in Settings.',
      };
    default:
      return { title, message: 'Check the connection to the controller, then try again.' };
  }
}
