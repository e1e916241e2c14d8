import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@winery-guide/client';
import { TINY_JPEG, inviteStaff, publishWinery, registerVisitor } from '@winery-guide/client/testing';
import { api } from '@/stores/api';
import { launch, pass, press, setNetwork, type } from '@/testing/app';
import { connect, guide, signInAdmin } from '@/testing/stand-in';

let admin, staff, visitor, threadId, path;

beforeEach(async () => {
  admin = await signInAdmin();
  const { id } = await publishWinery(admin.api);
  staff = await inviteStaff(connect, admin.api, [id]);
  visitor = await registerVisitor(connect, { displayName: 'Robin' });
  threadId = (await visitor.api.threads.start(id)).id;
  path = `/threads/${threadId}`;
});

const posted = async () => (await visitor.api.threads.messages(threadId)).items;
const postedWords = async () => (await posted()).map(({ body }) => body);
const draftBox = () => screen.getByLabelText('Message');

async function send(words) {
  type('Message', words);
  await press('Send');
}

/** The next send fails, either before it reaches the server or after. */
function failNextSend({ arrives }) {
  const spy = jest.spyOn(api().threads, 'send').mockImplementationOnce(async (id, message) => {
    spy.mockRestore();
    if (arrives) await visitor.api.threads.send(id, message);
    throw ApiError.noAnswer();
  });
}

test('an answer shows in the open thread, and otherwise marks the list and the tab unread', async () => {
  await launch('/messages', { as: visitor });
  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  await visitor.api.threads.send(threadId, { body: 'Hello' });
  await pass(30_000);
  await press(/Test Cellars/, 'link');
  await send('Are dogs welcome?');
  expect(draftBox()).toHaveDisplayValue('');
  await staff.api.threads.send(threadId, { body: 'On the terrace' });
  await pass(5000);
  expect(screen.getByText('On the terrace')).toBeOnTheScreen();

  await press('Back');
  expect(screen.queryByText('Unread')).toBeNull();
  await staff.api.threads.send(threadId, { body: 'With a lead' });
  await pass(30_000);
  expect(screen.getByText('Unread')).toBeOnTheScreen();
  expect(screen.getByLabelText('Messages, 1 unread')).toBeOnTheScreen();
  await press(/Test Cellars/, 'link');
  await press('Back');
  expect(screen.queryByText('Unread')).toBeNull();
  expect(screen.queryByLabelText('Messages, 1 unread')).toBeNull();
});

test('a draft survives a send whose answer was lost and a restart, and its retry posts nothing new', async () => {
  await launch(path, { as: visitor });
  failNextSend({ arrives: true });
  await send('A table for two');
  expect(screen.getByText(/may not have arrived/)).toBeOnTheScreen();
  await launch(path);
  expect(draftBox()).toHaveDisplayValue('A table for two');
  await press('Send');
  expect(await postedWords()).toEqual(['A table for two']);
  expect(draftBox()).toHaveDisplayValue('');
});

test('a draft changed after a send that never arrived is posted as changed', async () => {
  await launch(path, { as: visitor });
  failNextSend({ arrives: false });
  await send('A table for 2');
  await send('A table for 20');
  expect(await postedWords()).toEqual(['A table for 20']);
});

test('a draft changed after a send that did arrive is kept, and its photo is not sent again', async () => {
  await launch(path, { as: visitor });
  await press('Add a photo');
  failNextSend({ arrives: true });
  await send('A table for 2');
  await send('A table for 20');
  expect(screen.getByText(/Your first try did arrive/)).toBeOnTheScreen();
  expect(await postedWords()).toEqual(['A table for 2']);
  expect(draftBox()).toHaveDisplayValue('A table for 20');
  await press('Send');
  expect(await posted()).toMatchObject([
    { photoId: expect.any(String) },
    { body: 'A table for 20', photoId: null },
  ]);
});

test('what is typed while a message is on its way stays', async () => {
  await launch(path, { as: visitor });
  guide.switches.delayMs = 2000;
  await send('First.');
  type('Message', 'First. Second.');
  await pass(2000);
  expect(draftBox()).toHaveDisplayValue('Second.');
});

test('a retry reuses the uploaded photo, which is shown with the sign-in and never cached', async () => {
  await launch(path, { as: visitor });
  const upload = jest.spyOn(api().photos, 'upload');
  await press('Add a photo');
  failNextSend({ arrives: false });
  await press('Send');
  await press('Send');
  expect(upload.mock.calls).toEqual([[TINY_JPEG]]);
  expect(screen.queryByLabelText('Photo to send')).toBeNull();
  await press('Enlarge: Photo from Robin');
  const privately = {
    cachePolicy: 'none',
    source: [{ headers: { Authorization: `Bearer ${visitor.token}` } }],
  };
  expect(screen.getAllByLabelText('Photo from Robin').map(({ props }) => props)).toMatchObject([
    privately,
    privately,
  ]);
});

test('the 21st message in an hour is kept, under a refusal that says when to try again', async () => {
  jest.setSystemTime(new Date('2027-06-05T14:10:30-04:00'));
  for (let count = 0; count < 20; count++) await visitor.api.threads.send(threadId, { body: 'Hello' });
  await launch(path, { as: visitor });
  await send('One more');
  expect(screen.getByText(/20 messages an hour/)).toBeOnTheScreen();
  await launch(path);
  expect(screen.getByText(/Try again at 3:11\sPM/)).toBeOnTheScreen();

  jest.setSystemTime(new Date('2027-06-05T15:11:00-04:00'));
  await launch(path);
  expect(screen.queryByText(/Try again at/)).toBeNull();
  await press('Send');
  expect((await postedWords()).at(-1)).toBe('One more');
});

test('a message that is too long says so and is not sent', async () => {
  await launch(path, { as: visitor });
  type('Message', 'x'.repeat(2001));
  expect(screen.getByText('At most 2000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offline, a thread can be read and a draft written, and only Send waits', async () => {
  await launch(path, { as: visitor });
  await send('Are dogs welcome?');
  type('Message', 'And cats?');
  await setNetwork(false);
  await launch(path);
  expect(screen.getByText('Are dogs welcome?')).toBeOnTheScreen();
  type('Message', 'And cats, or a parrot?');
  await press('Add a photo');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await setNetwork(true);
  await press('Send');
  expect((await posted())[1]).toMatchObject({ body: 'And cats, or a parrot?', photoId: expect.any(String) });
});

test('typing goes on through a failed poll', async () => {
  await launch(path, { as: visitor });
  guide.switches.networkError = true;
  await pass(5000);
  type('Message', 'Typed meanwhile');
  guide.switches.networkError = false;
  await pass(5000);
  await press('Send');
  expect(await postedWords()).toEqual(['Typed meanwhile']);
});

test.each([
  ['its writer', () => visitor, 'Half a thought'],
  ['nobody else', () => staff, ''],
])('a draft outlives a sign-out that was not chosen, for %s', async (_who, next, shown) => {
  await launch(path, { as: visitor });
  await send('Hello');
  type('Message', 'Half a thought');
  await visitor.api.auth.logout();
  await pass(5000);
  expect(screen.queryByText('Test Cellars')).toBeNull();
  await launch(path);
  await press('Sign in');
  type('E-mail', next().email);
  type('Password', next().password);
  await press('Sign in');
  expect(draftBox()).toHaveDisplayValue(shown);
});

test('a winery with no staff promises no answer, and offers its number', async () => {
  const { id } = await publishWinery(admin.api, { phone: '607-555-0101' });
  await launch(`/wineries/${id}`, { as: visitor });
  await press('Message');
  expect(screen.getByText('Nobody is here to answer')).toBeOnTheScreen();
  expect(screen.queryByText(/The answer will come/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Call 607-555-0101' })).toBeOnTheScreen();
  await send('Anyone there?');
  expect(screen.getByText(/a message may go unanswered/)).toBeOnTheScreen();
});

test('a long conversation opens at its end, and keeps older messages in place as new ones come', async () => {
  for (let count = 1; count <= 55; count++) {
    jest.setSystemTime(Date.now() + 600_000);
    await visitor.api.threads.send(threadId, { body: `Number ${count}` });
  }
  const shown = () => screen.getAllByText(/^Number/).map(({ props }) => Number(props.children.slice(7)));
  const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
  await launch(path, { as: visitor });
  expect(shown()).toEqual(range(6, 55));
  await staff.api.threads.send(threadId, { body: 'Number 56' });
  await pass(5000);
  await press('Show older');
  await staff.api.threads.send(threadId, { body: 'Number 57' });
  await pass(5000);
  expect(shown()).toEqual(range(1, 57));
  expect(screen.queryByText('Show older')).toBeNull();

  await launch(path, { as: admin });
  await press('Show older');
  fireEvent.press(screen.getAllByLabelText('Hide message')[0]);
  await pass();
  await pass();
  expect(screen.getByText('Hidden by an administrator')).toBeOnTheScreen();
});

test('a block stops the other side from writing until it is lifted', async () => {
  await launch(path, { as: visitor });
  await send('Hello');
  await press('Block Test Cellars');
  await press('Block');
  await expect(staff.api.threads.send(threadId, { body: 'Buy!' })).rejects.toMatchObject({ status: 403 });
  await press('Unblock');

  await staff.api.threads.setBlocking(threadId, true);
  await send('Hello again');
  expect(screen.getByText('You have been blocked from writing in this thread.')).toBeOnTheScreen();
  await staff.api.threads.setBlocking(threadId, false);
  await pass(5000);
  await press('Send');
  expect(await postedWords()).toEqual(['Hello', 'Hello again']);
});

test('the other side’s message can be reported, and its sender suspended from the queue', async () => {
  await visitor.api.threads.send(threadId, { body: 'Rude words' });
  await launch(path, { as: staff });
  await send('Please stop');
  await press('Report message');
  type('What is wrong with it?', 'Abuse');
  await press('Send report');
  expect((await admin.api.reports.list()).items).toMatchObject([
    { reason: 'Abuse', message: { body: 'Rude words' } },
  ]);

  await launch('/admin/reports', { as: admin });
  await press(`Suspend sender ${visitor.email}`);
  await press('Suspend');
  await expect(connect(null).auth.login(visitor)).rejects.toThrow(/suspended/);
  await press(`Reinstate ${visitor.email}`);
  await expect(connect(null).auth.login(visitor)).resolves.toBeDefined();
});

test('only an administrator can hide a message, and restore it', async () => {
  await visitor.api.threads.send(threadId, { body: 'Rude words' });
  await launch(path, { as: admin });
  await press('Hide message');
  await press('Restore message');
  expect(await postedWords()).toEqual(['Rude words']);
  await press('Hide message');
  await press('Back');
  await press('Account');
  await press('Sign out');

  await launch(path, { as: staff });
  expect(screen.getByText('Hidden by an administrator')).toBeOnTheScreen();
  expect(screen.queryByText('Rude words')).toBeNull();
  expect(screen.queryByRole('button', { name: /Restore/ })).toBeNull();
});

test('staff keep the words of a deleted user, and cannot answer them', async () => {
  await visitor.api.threads.send(threadId, { body: 'Goodbye' });
  await visitor.api.account.remove();
  await launch(path, { as: staff });
  expect(screen.getByRole('heading', { name: 'Deleted user' })).toBeOnTheScreen();
  expect(screen.getByText('Goodbye')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('the list of threads that 0.1.0 stored opens with no network', async () => {
  await visitor.api.threads.send(threadId, { body: 'Stored words' });
  const { items } = await visitor.api.threads.list();
  await AsyncStorage.multiSet([
    ['cache:v1/personal/threads/all/', '1'],
    ['cache:v1/personal/threads/all/#0', JSON.stringify({ savedAt: Date.now(), data: items })],
  ]);
  await setNetwork(false);
  await launch('/messages', { as: visitor });
  expect(screen.getByText('Stored words')).toBeOnTheScreen();
});

test('a guest is asked to sign in, and a stranger finds nothing', async () => {
  await launch(path);
  expect(screen.getByText('Sign in to see your messages')).toBeOnTheScreen();
  await launch(path, { as: await registerVisitor(connect) });
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
