import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD, registerVisitor } from '@winery-guide/client/testing';
import { launch, press, type } from '@/testing/app';
import { connect, guide, signInAdmin } from '@/testing/stand-in';

function fill(boxes) {
  for (const [label, text] of Object.entries(boxes)) type(label, text);
}

test('registering shows each fault, a 422 too, on its field, then returns to where it began', async () => {
  const { email } = await registerVisitor(connect);
  const app = await launch('/account');
  await press('Sign in');
  await press('Create an account');
  fill({ 'E-mail': email, Password: 'short', Month: '2', Day: '30', Year: '2008' });
  await press('Create account');
  expect(screen.getByText('Enter a real date')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveProp('aria-invalid', true);

  fill({ Password: TEST_PASSWORD, Day: '3' });
  await press('Create account');
  expect(screen.getByText('You must be 21 or older')).toBeOnTheScreen();

  fill({ Year: '1990' });
  await press('Create account');
  expect(screen.getByText('This address already has an account')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveProp('aria-invalid', true);

  fill({ 'E-mail': ' Robin@Example.com ' });
  await press('Create account');
  expect(app.getPathname()).toBe('/account');
  expect(screen.getByText('robin@example.com')).toBeOnTheScreen();
});

test('a 429 on signing in is shown, and the typing stays', async () => {
  await launch('/sign-in');
  fill({ 'E-mail': 'robin@example.com', Password: TEST_PASSWORD });
  guide.switches.status = 429;
  await press('Sign in');
  expect(screen.getByText('The server answered 429.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('robin@example.com');
});

test('with no mail server, an administrator’s link sets a new password once', async () => {
  const { email } = await registerVisitor(connect);
  await launch('/forgot-password');
  fill({ 'E-mail': email });
  await press('Send me a link');
  expect(screen.getByText('Ask an administrator')).toBeOnTheScreen();

  const { token } = await (await signInAdmin()).api.people.issueReset(email);
  await launch(`/reset-password?token=${token}`);
  fill({ 'New password': 'the second password' });
  await press('Change password');
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  await launch(`/reset-password?token=${token}`);
  expect(screen.queryByLabelText('New password')).toBeNull();
  expect(screen.getByText(/This link has expired or was already used/)).toBeOnTheScreen();
  await expect(connect(null).auth.login({ email, password: 'the second password' })).resolves.toBeDefined();
});

test('registering shows the terms, and reading them loses no typing', async () => {
  await launch('/register');
  fill({ 'E-mail': 'robin@example.com' });
  expect(screen.getByText(/you accept the terms of use/)).toBeOnTheScreen();
  await press('Read the terms of use');
  expect(screen.getByText('Reporting and blocking')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('robin@example.com');
});

test('someone whom an administrator suspends is told why they cannot sign in', async () => {
  const { email, password } = await registerVisitor(connect);
  await launch('/admin/suspensions', { as: await signInAdmin() });
  fill({ 'Their e-mail': email });
  await press('Suspend account');
  await press('Suspend');
  expect(screen.getByRole('button', { name: `Reinstate ${email}` })).toBeOnTheScreen();

  await launch('/account');
  await press('Sign out');
  await press('Sign in');
  fill({ 'E-mail': email, Password: password });
  await press('Sign in');
  expect(screen.getByText(/has suspended your account/)).toBeOnTheScreen();
});
