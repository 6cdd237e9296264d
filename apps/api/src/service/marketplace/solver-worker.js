// Runs as a thread of its own, so it is plain JavaScript. It answers each model with its solution.
import { parentPort } from 'node:worker_threads';
import { solve } from 'yalps';

parentPort.on('message', ([model, options]) => parentPort.postMessage(solve(model, options)));
