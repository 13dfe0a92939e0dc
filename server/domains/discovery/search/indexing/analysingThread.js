import { parentPort } from 'node:worker_threads';
import { inTurns } from '../turns.js';
import { segmentOf } from './segments.js';

parentPort.on('message', async groups =>
  parentPort.postMessage(await inTurns(segmentOf(JSON.parse(groups)))),
);
