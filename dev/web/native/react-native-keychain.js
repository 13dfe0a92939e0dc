export const ACCESSIBLE = {};

const keyOf = ({ service }) => `keychain:${service}`;

export async function setGenericPassword(username, password, options) {
  localStorage.setItem(keyOf(options), JSON.stringify({ username, password }));
  return { service: options.service };
}

export const getGenericPassword = async options =>
  JSON.parse(localStorage.getItem(keyOf(options))) ?? false;

export async function resetGenericPassword(options) {
  localStorage.removeItem(keyOf(options));
  return true;
}
