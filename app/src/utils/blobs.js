// A phone's Blob can be read only through a FileReader.
const read = (blob, method) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });

export const blobAsJson = blob => read(blob, 'readAsText').then(JSON.parse);

export const blobAsBase64 = async blob =>
  (await read(blob, 'readAsDataURL')).replace(/^data:.*?(;base64,|$)/, '');
