import { LIMITS } from '@winery-guide/schemas';
import type { Policy } from './policy';

export const TERMS_IN_SHORT =
  'Abuse and objectionable messages or photos are not tolerated. They are hidden, and the sender’s account can be suspended.';

export const TERMS: Policy = {
  title: 'Terms of use',
  topics: {
    'Who may use the guide': [
      `The guide is for people aged ${LIMITS.minimumAge} or older. An account is for one person, under an e-mail address of their own.`,
    ],
    'What you send': [
      TERMS_IN_SHORT,
      'Send nothing that is threatening, hateful, sexual or unlawful, no advertising that was not asked for, and no photo that you have no right to share. Do not pose as someone else.',
      'What you send stays yours. You let the guide store it and show it to those it is meant for, and to its administrators.',
    ],
    'Reporting and blocking': [
      'Report, under a message, sends it to the guide’s administrators. Block, at the top of a thread, stops the other side from writing to you.',
    ],
    'Before you set out': [
      'Hours, fees and offers come from the wineries and whoever runs the guide, and can change. Drive times are estimates. Nothing is sold or booked here.',
      'Never drink and drive: choose a driver who is not tasting.',
    ],
  },
};
