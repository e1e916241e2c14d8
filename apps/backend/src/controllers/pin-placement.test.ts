import { publishWinery } from '@winery-guide/client/testing';
import { distanceKm } from '@winery-guide/rules';
import { beforeAll, describe, expect, it } from 'vitest';
import { guideForFile } from '../testing/fixture';

const asks = (question) => ({ status: 422, fields: { town: expect.stringMatching(question) } });

describe('in an empty guide', () => {
  const guide = guideForFile();
  const create = (address) => guide.admin.wineries.create({ name: 'New', ...address });

  it.each([
    [{ town: 'Geneva' }, /^Is that Genève, Switzerland or Geneva, IL or Geneva, NY\?/],
    [{ town: 'Dresden', address: '1 Lake Rd' }, /^Is that Dresden, Germany or /],
    [{ town: 'Zell (Mosel)' }, /^Is that Zell/],
    [{ town: 'Geneva', postalCode: '14465' }, /Geneva, NY/],
  ])('asks which town %j means', async (address, question) => {
    await expect(create(address)).rejects.toMatchObject(asks(question));
  });

  it.each([
    [{ town: 'Geneva, NY' }, 'America/New_York'],
    [{ town: 'Geneva', postalCode: '14456' }, 'America/New_York'],
    [{ town: 'Bordeaux', postalCode: '33000' }, 'Europe/Paris'],
    [{ town: 'Barolo', postalCode: '12060' }, 'Europe/Rome'],
    [{ town: 'Healdsburg' }, 'America/Los_Angeles'],
    [{ town: 'Napa' }, 'America/Los_Angeles'],
  ])('places %j', async (address, timezone) => {
    expect(await create(address)).toMatchObject({ timezone, approximate: true });
  });

  it.each(['Geneva', 'Neustadt', 'Lodi', 'Zell', 'Franklin', 'Saint-Julien'])(
    'takes each town that is suggested for %j',
    async (typed) => {
      const { items } = await guide.guest.places.suggest(typed);
      const towns = items.filter(({ kind }) => kind === 'town');
      expect(towns.length).toBeGreaterThan(1);
      for (const town of towns) expect(distanceKm(await create({ town: town.label }), town)).toBeLessThan(60);
    },
  );

  it('does not ask again when only the street changes', async () => {
    const { id, lat } = await create({ town: 'Geneva', postalCode: '14456' });
    const moved = await guide.admin.wineries.update(id, {
      name: 'New',
      town: 'Geneva',
      address: '2 Mill St',
    });
    expect(moved.lat).toBe(lat);
  });
});

describe('in a guide of the Finger Lakes', () => {
  const guide = guideForFile();
  const create = (address) => guide.admin.wineries.create({ name: 'New', ...address });
  const valois = { lat: 42.54, lng: -76.87 };
  beforeAll(() => publishWinery(guide.admin, { town: 'Valois', ...valois }));

  it('takes the one namesake in reach, and a hamlet that only the guide knows', async () => {
    expect((await create({ town: 'Geneva' })).lat).toBeCloseTo(42.87, 1);
    expect(await create({ town: 'Valois' })).toMatchObject({ ...valois, approximate: true });
    expect(await create({ address: '1 Lake Rd', town: 'Valois', postalCode: '94558' })).toMatchObject(valois);
  });

  it('asks before a name alone puts a winery far from the rest', async () => {
    await expect(create({ town: 'Tanunda' })).rejects.toMatchObject(asks(/Tanunda, SA, Australia, far from/));
    expect((await create({ town: 'Tanunda, Australia' })).timezone).toBe('Australia/Adelaide');
  });

  it('asks when the postal code and the other wineries disagree', async () => {
    await expect(create({ town: 'Lodi', postalCode: '26900' })).rejects.toMatchObject(
      asks(/Italy or .*Lodi, NY/),
    );
  });
});
