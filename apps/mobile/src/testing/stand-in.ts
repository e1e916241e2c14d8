import { StandInGuide } from '@winery-guide/client/stand-in';
import { signIn, TEST_PASSWORD } from '@winery-guide/client/testing';

/** The guide that the app under test talks to. */
export const guide = new StandInGuide();

export const connect = (token) => guide.connect({ token: () => token });

export function signInAdmin() {
  guide.addAdmin('admin@example.com', TEST_PASSWORD);
  return signIn(connect, { email: 'admin@example.com', password: TEST_PASSWORD });
}
