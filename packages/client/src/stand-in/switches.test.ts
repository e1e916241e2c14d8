import { afterEach, describe, expect, it, vi } from 'vitest';
import { NO_ANSWER } from '../api-error';
import { TEST_PASSWORD, everyDay, publishWinery, signIn } from '../testing';
import { StandInGuide } from '.';

const guide = new StandInGuide();
const connect = (token) => guide.connect({ token: () => token });

async function admin() {
  guide.addAdmin('admin@example.com', TEST_PASSWORD);
  return (await signIn(connect, { email: 'admin@example.com', password: TEST_PASSWORD })).api;
}

afterEach(() => {
  guide.reset();
  vi.useRealTimers();
});

describe('the switches', () => {
  it('delay an answer', async () => {
    vi.useFakeTimers();
    guide.switches.delayMs = 500;
    const answered = vi.fn();
    void guide.connect().wineries.list().then(answered);
    await vi.advanceTimersByTimeAsync(499);
    expect(answered).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalledWith({ items: [] });
  });

  it('time out a call that is delayed past its limit', async () => {
    guide.switches.delayMs = 60_000;
    const api = guide.connect({ token: () => null, timeoutMs: 1 });
    await expect(api.trails.list()).rejects.toMatchObject({ status: NO_ANSWER });
  });

  it.each([
    [{ networkError: true }, NO_ANSWER],
    [{ status: 429 }, 429],
  ])('%o fails a write, stores nothing and tells the connection', async (switches, status) => {
    const api = await admin();
    const onSettled = vi.fn();
    Object.assign(guide.switches, switches);
    await expect(publishWinery(api)).rejects.toMatchObject({ status });
    await guide
      .connect({ token: () => 'mine', onSettled })
      .trails.list()
      .catch(() => {});
    expect(onSettled).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ status }), 'mine');

    Object.assign(guide.switches, { networkError: false, status: null });
    expect(await api.wineries.managed()).toEqual({ items: [] });
  });
});

it('gives new wineries the chosen zone', async () => {
  guide.timezone = 'Australia/Adelaide';
  const api = await admin();
  const { id } = await publishWinery(api, {
    rooms: [{ name: 'Cellar door', hours: everyDay('10:00', '17:00') }],
  });
  expect((await api.wineries.get(id, '2027-01-06T00:00:00Z')).opening).toEqual({
    state: 'open',
    changesAt: '2027-01-06T06:30:00.000Z',
  });
});

it('offers later places of one name as alternatives', async () => {
  const newYork = { lat: 42.87, lng: -76.98, label: 'Geneva, NY', precision: 'town' };
  const illinois = { lat: 41.89, lng: -88.31, label: 'Geneva, IL', precision: 'town' };
  guide.addPlace('Geneva', newYork);
  guide.addPlace('Geneva', illinois);
  expect(await guide.connect().places.geocode(' geneva ')).toEqual({ ...newYork, alternatives: [illinois] });
});

it('is empty after a reset, also for a client that was connected before', async () => {
  const guest = guide.connect();
  await publishWinery(await admin());
  guide.switches.status = 500;
  guide.reset();
  expect(await guest.wineries.list()).toEqual({ items: [] });
});
