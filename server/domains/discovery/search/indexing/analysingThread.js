import { parentPort } from 'node:worker_threads';
import { analyseGroup } from './analyser.js';
import { packSegment } from './segments.js';

parentPort.on('message', groups =>
  parentPort.postMessage(packSegment(JSON.parse(groups).map(analyseGroup))),
);
