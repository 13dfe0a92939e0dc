import { parentPort } from 'node:worker_threads';
import { asStoredRows, documentOf } from './analyser.js';

parentPort.on('message', groups =>
  parentPort.postMessage(asStoredRows(groups.map(documentOf))),
);
