import { useMutation } from '@tanstack/react-query';
import { saveFile } from '../device/share';
import { blobAsBase64 } from '../utils/blobs';
import { api } from './client';

/** Fetches a file from the server and saves it. Takes `{url, params, name}`; the name has its extension. */
export const useSaveDownload = () =>
  useMutation({
    mutationFn: async ({ url, params, name }) => ({
      name,
      base64: await blobAsBase64(await api.getBlob(url, params)),
    }),
    // Not waited for: the user may take long to choose a place.
    onSuccess(file) {
      saveFile(file);
    },
  });
