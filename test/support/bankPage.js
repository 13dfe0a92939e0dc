import {
  TEST_CARD,
  TEST_PASSWORD,
  TEST_PIN,
} from '../../dev/standIns/bank/process/directory.js';
import { translator } from '../../harness/strings.js';

export const bankPage = app => app.page.frameLocator('iframe[name=webview]');

const press = (app, name) =>
  bankPage(app).getByRole('button', { name, exact: true }).click();

const type = (app, label, text) => bankPage(app).getByLabel(label).fill(text);

export async function enterPin(app, pin = TEST_PIN) {
  for (const key of [...pin, 'Submit']) {
    await press(app, key);
  }
}

/** Sends the SMS that verifies the phone, from the SIM with the shopper's number. */
export const verifyPhone = (app, t = translator('en')) =>
  app.tap(t('bankAccounts:verify.sendFrom', { slot: 1 }));

export async function payInOtherApp(app, pin = TEST_PIN) {
  const otherApp = app.page.frameLocator('iframe[name=upiApp]');
  await otherApp.getByLabel('UPI PIN').fill(pin);
  await otherApp.getByRole('button', { name: 'Submit' }).click();
}

export async function setNewPin(app, pin) {
  await app.fill('Last 6 digits of the card', '482113');
  await app.fill('Valid until (MM/YY)', '0839');
  await app.tap('Continue');
  await type(app, 'OTP', '111111');
  await chooseNewPin(app, pin);
}

export async function changePin(app, present, pin) {
  await type(app, 'Present PIN', present);
  await chooseNewPin(app, pin);
}

async function chooseNewPin(app, pin) {
  await type(app, 'New PIN', pin);
  await type(app, 'Repeat the PIN', pin);
  await press(app, 'Set PIN');
}

/** A saved card needs only its CVV. */
export async function enterCard(app, { number = TEST_CARD } = {}) {
  await type(app, 'CVV', '123');
  if (await bankPage(app).getByLabel('Card number').isVisible()) {
    await type(app, 'Card number', number);
    await type(app, 'Expiry', '12/39');
  }
  await press(app, 'Pay');
}

export async function enterNetBankingPassword(app) {
  await type(app, 'Password', TEST_PASSWORD);
  await press(app, 'Pay');
}

export const closeBankPage = (app, t = translator('en')) =>
  app.tap(t('payment:bankPage.close'));
