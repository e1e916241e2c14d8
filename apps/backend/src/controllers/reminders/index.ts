import type { Services } from '../../services';
import { hoursReminders } from './about-hours';
import { messageReminders } from './about-messages';
import { deliver } from './delivery';

/** Mails whatever is due. What is left when `stopping` fires stays due. */
export async function sendReminders(services: Services, stopping?: AbortSignal): Promise<void> {
  if (!services.mailer.available) return;
  for (const reminder of [...(await messageReminders(services)), ...(await hoursReminders(services))]) {
    if (!stopping?.aborted) await deliver(services, reminder);
  }
}

/** Tells a winery's staff of a message now. Whoever was told within the hour hears of it when the hour is up. */
export function mailStaffAboutMessage(services: Services, wineryId: string): void {
  if (!services.mailer.available) return;
  services.inBackground(async () => {
    for (const reminder of await messageReminders(services, wineryId)) await deliver(services, reminder);
  });
}
