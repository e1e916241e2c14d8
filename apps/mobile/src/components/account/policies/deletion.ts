import { DELETED_USER } from '@winery-guide/schemas';
import type { Policy } from './policy';

export const DELETION: Policy = {
  title: 'Delete your account',
  topics: {
    'Deleting your data': [
      'Sign in, in the app or a browser, and choose Delete account under Account. That at once removes your profile, date of birth, sign-ins, favourites and message photos.',
      `Wineries keep the text of your messages, from “${DELETED_USER}” and with no link to you. Backups made earlier hold your data until whoever runs the guide discards them.`,
      'If you cannot sign in, ask whoever runs the guide.',
    ],
  },
};
