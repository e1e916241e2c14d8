import { expect, it } from 'vitest';
import { runCommand } from '../testing/command';
import { guideForFile } from '../testing/fixture';

const guide = guideForFile();
const password = ' chosen at the keyboard ';

it('makes an administrator with the password on standard input', async () => {
  const { code, output } = await runCommand(['admin', 'First@Example.org'], guide.env, `${password}\r\n`);
  expect([code, output.includes(password)]).toEqual([0, false]);
  const { user } = await guide.guest.auth.login({ email: 'first@example.org', password });
  expect(user).toMatchObject({ role: 'admin', birthDate: null });
});

it('promotes an account, shutting out whoever had registered the address', async () => {
  const earlier = await guide.newVisitor();
  await runCommand(['admin', earlier.email], guide.env, password);
  await expect(earlier.api.account.get()).rejects.toMatchObject({ status: 401 });
  const { user } = await guide.guest.auth.login({ email: earlier.email, password });
  expect(user).toMatchObject({ id: earlier.user.id, role: 'admin' });
});

it.for([
  ['weak@example.org', 'short\n', 'password: At least 8 characters\n'],
  ['silent@example.org', '', 'No password was given.\n'],
])('refuses %s, naming the cause', async ([email, input, output]) => {
  expect(await runCommand(['admin', email], guide.env, input)).toEqual({ code: 1, output });
  expect(await guide.dump()).not.toContain(email);
});
