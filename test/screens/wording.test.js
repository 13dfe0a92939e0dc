import { parsePincode } from '@potli/rules';
import { RequestError } from '../../app/src/api/http';
import { errorMessage, i18n } from '../../app/src/i18n';
import * as dates from '../../app/src/utils/dates';

const ist = text => `2027-01-${text}:00+05:30`;

test.each([
  [
    'formatDateTime',
    ['2027-01-07T18:29:00Z'],
    'Thu, 7 Jan 2027 · 11:59 pm',
    'गुरु, 7 जनवरी 2027 · रात 11:59',
  ],
  [
    'formatDateTime',
    ['2027-01-07T18:30:00Z'],
    'Fri, 8 Jan 2027 · 12:00 am',
    'शुक्र, 8 जनवरी 2027 · देर रात 12:00',
  ],
  ['formatTime', [ist('07T12:05')], '12:05 pm', 'दोपहर 12:05'],
  ['formatDay', ['2027-01-08'], 'Today', 'आज'],
  ['formatDay', ['2027-01-09'], 'Tomorrow', 'कल'],
  ['formatDay', [ist('07T23:59')], 'Yesterday', 'कल'],
  ['formatDay', ['2027-01-11'], 'Mon, 11 Jan', 'सोम, 11 जनवरी'],
  ['formatDay', ['2026-12-25'], '25 Dec 2026', '25 दिसंबर 2026'],
  [
    'formatTimeRange',
    [ist('08T18:00'), ist('08T20:00')],
    '6–8 pm',
    'शाम 6–8 बजे',
  ],
  [
    'formatTimeRange',
    [ist('08T07:00'), ist('08T09:30')],
    '7–9:30 am',
    'सुबह 7–9:30 बजे',
  ],
  [
    'formatTimeRange',
    [ist('08T11:00'), ist('08T13:00')],
    '11 am–1 pm',
    'सुबह 11–दोपहर 1 बजे',
  ],
  ['formatDuration', [3725.9], '1:02:05', '1:02:05'],
])('%s(%j) is %s', async (format, given, english, hindi) => {
  jest.useFakeTimers({ now: new Date(ist('08T00:10')) });
  expect(dates[format](...given)).toBe(english);
  await i18n.changeLanguage('hi');
  expect(dates[format](...given)).toBe(hindi);
});

test('an error is worded by its code, from whichever feature has it', async () => {
  await i18n.changeLanguage('hi');
  expect(
    errorMessage(
      new RequestError(400, { code: 'wrongCode', message: 'English' }),
    ),
  ).toMatch(/^यह कोड सही नहीं है/);
  await expect(
    (async () => parsePincode('12'))().catch(errorMessage),
  ).resolves.toBe('6 अंकों का पिनकोड डालें।');
});

test.each(['aNewCode', 'notFound'])(
  'the server’s own message for %s is shown as it is',
  code => {
    const message = 'No {{such}} <thing>: $t(common:back).';
    expect(errorMessage(new RequestError(404, { code, message }))).toBe(
      message,
    );
  },
);

test('a programming error is not shown to the user', () => {
  expect(errorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});
