import assert from 'node:assert/strict';

export const refused = (request, field, code) =>
  assert.rejects(request, { status: 400, field, code });
