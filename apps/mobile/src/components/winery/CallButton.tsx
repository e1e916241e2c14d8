import type { WinerySummary } from '@winery-guide/schemas';
import type { ComponentProps, ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { openOutside } from '@/lib/device/directions';
import { numberToDial } from '@/lib/device/phone-numbers';
import { notify } from '@/lib/notices';

async function call(written: string, timezone: string): Promise<void> {
  const failure = `This device could not dial ${written}.`;
  const number = await numberToDial(written, timezone).catch(() => undefined);
  if (number) openOutside(`tel:${number}`, failure);
  else notify(failure);
}

interface Props extends Pick<ComponentProps<typeof Action>, 'emphasis' | 'style'> {
  winery: Pick<WinerySummary, 'phone' | 'timezone'>;
}

/** Prints a winery's number as its staff wrote it, and dials it. Without a number there is no button. */
export function CallButton({ winery: { phone, timezone }, ...look }: Props): ReactElement | null {
  return phone ? (
    <Action
      label={`Call ${phone}`}
      icon="phone-outline"
      emphasis="tonal"
      {...look}
      onPress={() => void call(phone, timezone)}
    />
  ) : null;
}
