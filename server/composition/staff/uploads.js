import { badField } from '../../platform/errors.js';

/** Makes a request's body the file, whatever its content type. Call it in a scope of its own. */
export function takeFilesAsBodies(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async (_request, bytes) => bytes,
  );
}

export function fileOf({ body }) {
  if (!Buffer.isBuffer(body)) {
    throw badField(
      'file',
      'badRequest',
      'Send the file as the request’s body.',
    );
  }
  return body;
}
