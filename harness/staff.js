import { randomUUID } from 'node:crypto';
import consoleStandIn from '../dev/standIns/staff/index.js';
import { clientFor } from '../dev/support/http.js';
import { addStaff } from '../server/composition/staff/index.js';

export const newLogin = (role = 'agent') => ({
  role,
  name: role === 'admin' ? 'Anita Rao' : 'Imran Shaikh',
  email: `${role}.${randomUUID().slice(0, 8)}@potli.test`,
  password: randomUUID(),
});

/** Signs in, and gives an HTTP client whose paths start after /staff. */
export async function signInStaff(potli, login) {
  const { token, staff } = await potli.api.post('/staff/sign-in', login);
  const headers = { authorization: `Bearer ${token}` };
  const at = apiUrl => clientFor(`${apiUrl}/staff`, headers);

  async function upload(path, body) {
    const url = `${potli.urls.api}/staff${path}`;
    const response = await fetch(url, { method: 'POST', headers, body });
    return { status: response.status, body: await response.json() };
  }
  return { ...login, ...staff, ...at(potli.urls.api), token, at, upload };
}

export async function addLogin(potli, role) {
  const login = newLogin(role);
  await addStaff(potli.ctx, login);
  return login;
}

/** A new account of that role, signed in. */
export const staffClient = async (potli, role) =>
  signInStaff(potli, await addLogin(potli, role));

/** The items on every page of a list. */
export async function everyItem(staff, path, params) {
  const items = [];
  for (let page = {}; page.nextCursor !== null;) {
    const cursor = page.nextCursor && { cursor: page.nextCursor };
    page = await staff.get(
      `${path}?${new URLSearchParams({ ...params, ...cursor })}`,
    );
    items.push(...page.items);
  }
  return items;
}

/**
 * The console in a desktop window of `browser`, signed in as `staff` or as a new account of
 * `role`. `press` and `fill` act inside the open dialog when there is one.
 */
export async function openConsole(
  potli,
  browser,
  { staff, role, path = '/tickets' } = {},
) {
  await consoleStandIn.site.build();
  const page = await browser.newPage({
    viewport: { width: 1366, height: 860 },
  });
  const inFront = async () => {
    const dialog = page.getByRole('dialog');
    return (await dialog.count()) > 0 ? dialog : page;
  };
  const desk = {
    page,
    go: to => page.goto(`${potli.urls.api}/console${to}`),
    see: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    follow: name => page.getByRole('link', { name }).first().click(),
    press: async name =>
      (await inFront()).getByRole('button', { name, exact: true }).click(),
    async fill(label, text) {
      const field = (await inFront()).getByLabel(label, { exact: true });
      const isSelect = await field.evaluate(
        ({ tagName }) => tagName === 'SELECT',
      );
      await (isSelect ? field.selectOption(text) : field.fill(text));
    },

    /** Presses `button`, fills the dialog's fields by label, confirms, and waits for it to close. */
    async act(button, fields = {}) {
      const dialog = page.getByRole('dialog');
      await desk.press(button);
      await dialog.waitFor();
      for (const [label, text] of Object.entries(fields)) {
        await desk.fill(label, text);
      }
      await dialog.locator('[type=submit]').click();
      await dialog.waitFor({ state: 'detached' });
    },

    async signIn({ email, password }) {
      await page.getByLabel('E-mail').fill(email);
      await page.getByLabel('Password').fill(password);
      await desk.press('Sign in');
    },
  };
  await desk.go(path);
  await desk.signIn(staff ?? (await addLogin(potli, role)));
  await page.getByRole('navigation', { name: 'Main' }).waitFor();
  return desk;
}
