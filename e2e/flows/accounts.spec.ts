import { createEmail, expect, PASSWORD, test, TestAccount, buildRecord } from '../support';

async function signIn(phone, email, password = PASSWORD) {
  await phone.pressControl('Sign in');
  await phone.fillField('Email', email);
  await phone.fillField('Password', password);
  await phone.pressControl('Sign in');
}

test('acceptance 1: a new account has an empty Today with no score', async ({ phone }) => {
  await phone.launchApp();
  await phone.pressControl('Create an account');
  await phone.fillField('Email', ` ${createEmail().toUpperCase()} `);
  await phone.fillField('Password', PASSWORD);
  await phone.pressControl('Create account');
  await phone.pressControl("I'm not sure yet");
  await phone.pressControl('Continue');
  await phone.pressControl('Continue');
  await phone.pressControl('I understand and accept', 'checkbox');
  await phone.pressControl('Start my journal');

  await phone.expectText('Nothing logged today');
  await phone.expectText('Not enough data yet');
});

test('a second phone skips onboarding and shows the journal', async ({ phone }) => {
  const account = await TestAccount.create({ records: [buildRecord('flares', { severity: 7 })] });
  await phone.launchApp();

  await signIn(phone, account.session.user.email);

  await phone.expectText('Flare · 7 of 10');
});

test('a mailed code resets the password', async ({ phone }) => {
  const account = await TestAccount.create();
  const { email } = account.session.user;
  await phone.launchApp(undefined, { path: '/reset-password' });
  await phone.fillField('Email', email);
  await phone.pressControl('Send code');
  await phone.expectText('Check your email');
  const [mail] = (await account.sendRequest('GET', `/dev/outbox/${email}`)).items;

  await phone.fillField('Code', mail.match(/\d{6}/)[0]);
  await phone.fillField('New password', 'another password');
  await phone.pressControl('Set new password');

  await phone.expectText('Nothing logged today');
  expect((await TestAccount.signIn(email, 'another password')).session.user.email).toBe(email);
});

test('acceptance 12: deletion signs out at once, and sign-in then fails', async ({ phone }) => {
  const account = await phone.launchWithAccount({
    records: [buildRecord('meals'), buildRecord('flares')],
  });
  await phone.pressControl('Settings');
  await phone.pressControl('Delete account');
  await phone.pressControl('Delete my account');
  await phone.pressControl('Delete for good');
  await phone.expectText('Your account has been deleted');

  await signIn(phone, account.session.user.email);

  await phone.expectText("That email and password don't match an account");
});
