import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import {
  latestCode,
  makeDormant,
  newPhone,
  signInByApi,
} from '../../../harness/signIn.js';
import { warnOfMissing } from '../../../server/composition/legal/shop.js';
import { readAllSettings } from '../../../server/context.js';
import { potliForTests } from '../../support/suite.js';

const LEGAL_TEXTS_DIR = mkdtempSync(join(tmpdir(), 'potli-legal-'));
after(() => rmSync(LEGAL_TEXTS_DIR, { recursive: true }));
const publish = (file, text) =>
  writeFileSync(join(LEGAL_TEXTS_DIR, file), text);
publish(
  'terms.en.txt',
  '\ufeff# Orders\r\nPay <b>first</b>.\r\n\r\nThen wait.\r\n',
);
publish('privacy.en.txt', 'We keep little.');
publish('privacy.hi.txt', 'हम कम रखते हैं।');

const potli = await potliForTests({ settings: { LEGAL_TEXTS_DIR } });
const { api } = potli;

async function postForm(fields) {
  const response = await fetch(`${potli.urls.api}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

async function deleteOnTheWeb({ phone }) {
  await postForm({ phone });
  return postForm({ phone, code: await latestCode(potli, phone) });
}

test('anyone can read of the seller and the grievance officer, as data and as a page', async () => {
  const { seller, grievanceOfficer } = await api.get('/legal');
  const page = await api.get('/about');
  for (const fact of [seller, grievanceOfficer].flatMap(Object.values)) {
    assert.ok(fact && page.includes(fact), fact);
  }
});

test('the operator’s texts stay text, and English stands in for a missing translation', async () => {
  assert.deepEqual(await api.get('/legal/terms?language=hi'), {
    language: 'en',
    blocks: [
      { text: 'Orders', isHeading: true },
      { text: 'Pay <b>first</b>.', isHeading: false },
      { text: 'Then wait.', isHeading: false },
    ],
  });
  assert.match(await api.get('/about/terms'), /Pay &lt;b&gt;first/);
  assert.match(await api.get('/about/privacy?language=hi'), /हम कम रखते हैं।/);
  assert.match(await api.get('/about/returns'), /has not published this yet/);
});

test('all that is missing is named in one warning, and a text in another encoding is refused', () => {
  const warnings = [];
  const settings = { ...potli.ctx.settings, GRIEVANCE_OFFICER_NAME: undefined };
  warnOfMissing({ settings, log: { warn: fields => warnings.push(fields) } });
  assert.deepEqual(warnings, [
    {
      missing: ['GRIEVANCE_OFFICER_NAME', 'returns.en.txt in LEGAL_TEXTS_DIR'],
    },
  ]);

  publish('returns.en.txt', Buffer.from('Café', 'latin1'));
  assert.throws(
    () => readAllSettings({ LEGAL_TEXTS_DIR }),
    /returns.en.txt must be saved as UTF-8/,
  );
  publish('returns.en.txt', '');
});

test('signing in records consent, and changed texts are agreed to afresh', async () => {
  const shopper = await signInByApi(potli, newPhone());
  const first = await shopper.get('/me/consent');
  assert.ok(first.givenAt);

  await potli.restart(() => publish('privacy.en.txt', 'We keep more.'));
  const second = await shopper.get('/me/consent');
  assert.equal(second.givenAt, null);
  await assert.rejects(shopper.post('/me/consent', first), {
    code: 'termsChanged',
  });
  assert.ok((await shopper.post('/me/consent', second)).givenAt);
  assert.deepEqual(
    await potli.ctx.db.many`
      select given_by, texts ->> 'privacy.en.txt' as text from consents join legal_versions using (version)
      where user_id = ${shopper.user.id} order by given_at`,
    [
      { givenBy: 'signingIn', text: 'We keep little.' },
      { givenBy: 'agreeing', text: 'We keep more.' },
    ],
  );
});

test('the public page deletes neither an account in use nor a dormant one, and says why', async () => {
  const [member, dormant] = [
    await potli.shopper({ member: true }),
    await potli.shopper(),
  ];
  await makeDormant(potli, dormant);
  assert.match(await deleteOnTheWeb(member), /Your membership is set to renew/);
  assert.match(await deleteOnTheWeb(dormant), /a code alone can’t delete it/);
  assert.match(
    await deleteOnTheWeb({ phone: newPhone() }),
    /has no Potli account/,
  );
  assert.match(
    await postForm({ phone: '"><b>' }),
    /value="&quot;&gt;&lt;b&gt;"/,
  );
  await Promise.all([member.get('/me'), dormant.get('/me')]);
});
