import { randomUUID } from 'node:crypto';
import { clientFor } from '../../dev/support/http.js';
import { addStaff } from '../../server/staff/index.js';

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

/** A new account of that role, signed in. */
export async function staffClient(potli, role) {
  const login = newLogin(role);
  await addStaff(potli.ctx, login);
  return signInStaff(potli, login);
}

/** The items on every page of a list. */
export async function everyItem(staff, path, params) {
  const items = [];
  for (let page = {}; page.nextCursor !== null; ) {
    const cursor = page.nextCursor && { cursor: page.nextCursor };
    page = await staff.get(
      `${path}?${new URLSearchParams({ ...params, ...cursor })}`,
    );
    items.push(...page.items);
  }
  return items;
}
