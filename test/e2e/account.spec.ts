import { expect, test } from '~/test/e2e/support/fixtures';
import { signUpUser, TEST_PASSWORD } from '~/test/support/api-client';
import { waitUntil } from '~/test/support/wait';

test('a wrong password shows an inline error', async ({ app, server, email }) => {
  await signUpUser(server.url, email);
  await app.page.goto('/');
  await app.submitCredentials(email, 'not the password');
  await expect(app.page.getByRole('alert')).toHaveText('The e-mail address or the password is not right.');
});

test('an unreachable server shows an inline error', async ({ app, email }) => {
  await app.page.route('**/auth/login', (route) => route.abort());
  await app.page.goto('/');
  await app.submitCredentials(email);
  await expect(app.page.getByRole('alert')).toContainText('cannot reach its server');
});

test('a password reset signs in the new phone and signs out the lost one', async ({
  newApp: lostPhone,
  secondApp,
  server,
  email,
}) => {
  await secondApp.page.goto('/');
  await secondApp.pressButton('Forgot your password?');
  await secondApp.waitForText('We’ll send you a code');
  await secondApp.saveForm({ 'E-mail': email }, 'Send code');
  const mail = await waitUntil(() => server.mails.find(({ to }) => to === email));
  await secondApp.saveForm(
    { Code: /\d{8}/.exec(mail.text)[0], 'New password': 'a brand new password' },
    'Set new password',
  );
  await expect(secondApp.getText('No clients yet')).toBeVisible();

  await lostPhone.page.reload();
  await expect(lostPhone.getText('Your session has ended')).toBeVisible();
});

test('signing out warns of unsent work', async ({ newApp: app, context }) => {
  await context.setOffline(true);
  await app.addClient();
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await expect(app.page.getByRole('alertdialog')).toContainText('1 change has not been sent');
});

test('deleting the account removes it from the server and the device', async ({
  sampleApp: app,
  server,
  email,
}) => {
  await app.pressButton('Settings');
  await app.pressButton('Delete my account and data');
  await app.fillFields({ Password: TEST_PASSWORD });
  await app.pressButton('Delete my account and data');
  await app.pressButton('Erase everything');
  await expect(app.getText('The account and all its data have been deleted.')).toBeVisible();
  await expect.poll(app.listMediaFiles).toEqual([]);
  expect(await server.context.store.findAccount('email', email)).toBeNull();
});
