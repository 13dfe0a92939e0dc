import { focusManager, onlineManager } from '@tanstack/react-query';
import { unsentSignOuts } from '../device/keychain';
import { send } from './http';

const listUnsent = async () => (await unsentSignOuts.load()) ?? [];

async function changeUnsent(change) {
  const tokens = change(await listUnsent());
  await (tokens.length > 0
    ? unsentSignOuts.save(tokens)
    : unsentSignOuts.forget());
}

async function revoke(refreshToken) {
  await send({
    method: 'post',
    url: '/auth/revoke',
    data: { refreshToken },
  }).catch(error => error.status === 401 || Promise.reject(error));
  await changeUnsent(tokens => tokens.filter(each => each !== refreshToken));
}

export async function sendSignOuts() {
  try {
    for (const refreshToken of await listUnsent()) {
      await revoke(refreshToken);
    }
  } catch {
    // What is left goes when the connection or the app next comes back.
  }
}

export const queueSignOut = ({ refreshToken }) =>
  changeUnsent(tokens => [...tokens, refreshToken]);

export function keepSendingSignOuts() {
  for (const manager of [onlineManager, focusManager]) {
    manager.subscribe(isBack => isBack && sendSignOuts());
  }
  sendSignOuts();
}
