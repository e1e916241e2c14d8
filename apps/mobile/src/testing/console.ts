import { draftWinery, inviteStaff } from '@winery-guide/client/testing';
import { launch, pass, press, type } from './app';
import { connect, signInAdmin } from './stand-in';

/** Makes a winery and opens a page of its console as its staff. `path` may be worked out from the winery. */
export async function openConsole(plan, path) {
  const { api: admin } = await signInAdmin();
  const winery = await draftWinery(admin, plan);
  const staff = await inviteStaff(connect, admin, [winery.id]);
  await launch(`/manage/${winery.id}${typeof path === 'function' ? path(winery) : path}`, { as: staff });
  return { admin, staff, winery, stored: () => admin.wineries.get(winery.id) };
}

/** Opens the form of a section's one record. `stored` gives the record as it is by then. */
export async function openRecord(section, record, plan = {}) {
  const opened = await openConsole({ ...plan, [section]: [record] }, `/${section}`);
  await press(new RegExp(`^${record.name ?? record.title}`), 'link');
  return {
    ...opened,
    record: opened.winery[section][0],
    stored: async () => (await opened.stored())[section][0],
  };
}

/** Types into boxes, by their labels. */
export async function fill(values) {
  for (const [label, text] of Object.entries(values)) type(label, text as string);
  await pass();
}
