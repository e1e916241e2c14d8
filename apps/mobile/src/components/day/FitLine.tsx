import { fits, visitsOf, type RestOfDay, type Verdict } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';

const COUNTED_AS: Record<Verdict, string> = {
  open: 'open',
  booked: 'booked',
  lateForBooking: 'late',
  closesDuring: 'cut short',
  bookedClosed: 'booked but listed as closed',
  closed: 'closed',
  appointment: 'by appointment',
  inDoubt: 'to call ahead',
  unlisted: 'with no hours listed',
  untimed: 'with no arrival time',
};

/** How a day's stops stand, each kind counted apart. */
export function FitLine({ rest }: { rest: RestOfDay }): ReactElement | null {
  const colors = useColors();
  const verdicts = visitsOf(rest).map(({ verdict }) => verdict);
  const all = verdicts.every(fits);
  const counts = Object.entries(COUNTED_AS).map(([kind, words]) => {
    const count = verdicts.filter((verdict) => verdict === kind).length;
    return count > 0 && `${count} ${words}${all && kind === 'open' ? ' for your whole visit' : ''}`;
  });
  const text = dotted(rest.visited.length > 0 && `${rest.visited.length} visited`, ...counts);
  if (verdicts.length === 0) return text ? <Fact icon="flag-checkered">{text}</Fact> : null;
  return (
    <Fact icon={all ? 'check-circle' : 'alert-circle'} color={all ? colors.open : colors.caution}>
      {text}
    </Fact>
  );
}
