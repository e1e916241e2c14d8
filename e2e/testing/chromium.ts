import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
);

export const chromiumPath = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));

export const launchOptions = {
  executablePath: chromiumPath,
  args: ['--disable-quic', '--enable-unsafe-swiftshader'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
