import { create } from 'zustand';
import { api } from '../../api/client.js';
import { queryClient } from '../../api/queries.js';
import { useSession } from '../../api/session.js';

/** `{file, preview, choices, busyWith, error, reportId}`. It is kept here, so that leaving the page loses nothing. */
export const useUpload = create(() => ({}));

export const forgetUpload = () => useUpload.setState({}, true);

useSession.subscribe((session, before) => {
  if (session.staff?.id !== before.staff?.id) {
    forgetUpload();
  }
});

/** Sends the file, and hands the reply to `onReply` unless something else has been sent since. */
async function send(busyWith, params, onReply) {
  const { file, choices } = useUpload.getState();
  const turn = {};
  useUpload.setState({ turn, busyWith, error: null });
  const outcome = await api
    .upload('/catalogue/import', file, {
      ...choices,
      ...params,
      name: file.name,
    })
    .then(onReply, error => ({ error }));
  if (useUpload.getState().turn === turn) {
    useUpload.setState({ ...outcome, busyWith: null });
  }
}

/** Previews a file, or another `sheet` of it, with the choices that were last made for its columns. */
export function openFile(file, sheet) {
  useUpload.setState({ file, choices: { sheet } }, true);
  return send('previewing', { dryRun: true, asLastTime: true }, preview => ({
    preview,
    choices: { ...preview.choices, sheet },
  }));
}

export function choose(changes) {
  useUpload.setState(({ choices }) => ({
    choices: { ...choices, ...changes },
  }));
  return send('previewing', { dryRun: true }, preview => ({ preview }));
}

export async function startImport() {
  const { doubtsKey } = useUpload.getState().preview;
  await send('importing', { doubtsKey }, ({ id }) => ({ reportId: id }));
  await queryClient.invalidateQueries();
}
