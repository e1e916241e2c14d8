import { createApp } from './app';
import { startChores } from './controllers/housekeeping';
import { guideHolidays } from './controllers/hours';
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

    // Worked out now, so that the first visitor does not wait for it.
    services.inBackground(() => guideHolidays(services));
    const stopChores = startChores(services);
    const stop = async (): Promise<void> => {
      stopChores();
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
