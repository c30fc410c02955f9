// On Node 20, a worker thread does not inherit the main thread's TypeScript loader.
require('tsx/cjs');

exports.work = require('./worker.ts').startWorker();
