import fc from 'fast-check';
import { timeOfMinutes } from '../../time/calendar';
import { HOME, dayOf, groundWith, winery } from './days';

export const timeBetween = (from: number, to: number, step = 15) =>
  fc.integer({ min: (from * 60) / step, max: (to * 60) / step }).map((count) => timeOfMinutes(count * step));

const sometimes = <T>(arbitrary: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, { arbitrary, weight: 1 });

const hours = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.tuple(timeBetween(9, 13), timeBetween(13.5, 18)).map((times) => times.join('-')),
  },
  { weight: 1, arbitrary: fc.constantFrom('10:00-17:00-12:00-13:00', '16:00-01:00', '09:00-11:30') },
  { weight: 2, arbitrary: fc.constantFrom('unlisted', 'closed', 'appointment', 'inDoubt') },
);

/** Drives differ each way, obey no geometry, and are now and then not known. */
const minutes = fc.option(
  fc.integer({ min: 0, max: 500 }).map((tenths) => tenths / 10),
  { freq: 25 },
);

export const grounds = (most: number) =>
  fc.array(hours, { minLength: 1, maxLength: most, size: 'max' }).chain((listed) => {
    const wineries = listed.map((each, index) => winery(String.fromCharCode(65 + index), each));
    const size = wineries.length + 1;
    return fc
      .array(minutes, { minLength: size ** 2, maxLength: size ** 2 })
      .map((table) => groundWith(wineries, (from, to) => table[from * size + to] ?? null));
  });

/** A day at every winery of a ground, with bookings, breaks and perhaps a place to start from. */
export const days = (most: number) =>
  grounds(most).chain((ground) => {
    const words = [...ground.wineries.keys()].map((id) =>
      fc
        .tuple(sometimes(timeBetween(10, 16)), sometimes(fc.constantFrom(30, 60)))
        .map(([bookedAt, pause]) => [bookedAt ? `${id}@${bookedAt}` : id, pause].filter(Boolean).join(' ')),
    );
    const timing = fc.record({
      start: timeBetween(8, 14),
      stayMinutes: fc.constantFrom(30, 45, 90),
      from: sometimes(fc.constant(HOME)),
    });
    return fc
      .tuple(timing, ...words)
      .map(([more, ...steps]) => ({ ground, day: dayOf(steps.join(' '), more) }));
  });

/** Every sequence of `length` of the items. */
export function* sequences<T>(items: T[], length = items.length): Generator<T[]> {
  if (length === 0) yield [];
  else {
    for (const item of items)
      for (const rest of sequences(
        items.filter((other) => other !== item),
        length - 1,
      ))
        yield [item, ...rest];
  }
}
