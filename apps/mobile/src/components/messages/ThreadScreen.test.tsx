import { screen } from '@testing-library/react-native';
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
  expect(screen.getByLabelText('Photo from Robin').props).toMatchObject({
    cachePolicy: 'none',
    source: [{ headers: { Authorization: `Bearer ${visitor.token}` } }],
  });
});

test('the 21st message in an hour gets a 429 notice, and is kept', async () => {
  for (let count = 0; count < 20; count++) await visitor.api.threads.send(threadId, { body: 'Hello' });
  await launch(path, { as: visitor });
  await send('One more');
  expect(screen.getByText(/20 messages an hour/)).toBeOnTheScreen();
  expect(draftBox()).toHaveDisplayValue('One more');
});

test('a message that is too long says so and is not sent', async () => {
  await launch(path, { as: visitor });
  type('Message', 'x'.repeat(2001));
  expect(screen.getByText('At most 2000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offline, a thread can be read but not written to', async () => {
  await launch(path, { as: visitor });
  await send('Are dogs welcome?');
  type('Message', 'And cats?');
  await setNetwork(false);
  await launch(path);
  expect(screen.getByText('Are dogs welcome?')).toBeOnTheScreen();
  expect(draftBox()).toBeDisabled();
  for (const name of ['Send', 'Add a photo']) expect(screen.getByRole('button', { name })).toBeDisabled();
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

test('a guest is asked to sign in, and a stranger finds nothing', async () => {
  await launch(path);
  expect(screen.getByText('Sign in to see your messages')).toBeOnTheScreen();
  await launch(path, { as: await registerVisitor(connect) });
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
