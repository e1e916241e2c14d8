import { HOUR_MS } from '@winery-guide/rules';
import { createApp } from './app';
import { clearExpired } from './controllers/housekeeping';
import { listen } from './listen';
import type { Services } from './services';
import { checkTransport } from './settings';

export interface RunningServer {
  /** Where it listens. */
  url: string;
  /** Answers the requests under way, then closes the services. */
  stop(): Promise<void>;
}

/** Takes over the services: stopping the server, or failing to start it, closes them. */
export async function startServer(services: Services): Promise<RunningServer> {
  try {
    checkTransport(services.settings);
    await services.catalog.follow();
    const { url, drain } = await listen(services.settings, createApp(services).fetch);
    services.publicUrl = services.settings.PUBLIC_URL ?? url;

    const tidy = (): void => services.inBackground(() => clearExpired(services));
    const tidying = setInterval(tidy, HOUR_MS);
    tidy();

    const stop = async (): Promise<void> => {
      clearInterval(tidying);
      await drain();
      await services.close();
    };
    let stopped: Promise<void> | undefined;
    return { url, stop: () => (stopped ??= stop()) };
  } catch (error) {
    await services.close();
    throw error;
  }
}
