import { useMutation } from '@tanstack/react-query';
import { saveFile, shareFile } from '../device/share';
import { blobAsBase64 } from '../utils/blobs';
import { api } from './client';

const useDownload = deliver =>
  useMutation({
    mutationFn: async ({ url, params, name }) => ({
      name,
      base64: await blobAsBase64(await api.getBlob(url, params)),
    }),
    // Not waited for: Android does not always say when its share sheet has closed.
    onSuccess(file) {
      deliver(file);
    },
  });

/** Both fetch a file from the server, and take `{url, params, name}`. The name has its extension. */
export const useSaveDownload = () => useDownload(saveFile);

export const useShareDownload = () => useDownload(shareFile);
