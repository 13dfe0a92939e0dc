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

export async function setNewPin(app, pin) {
  await type(app, 'OTP', '111111');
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
