// Preloaded into every thread of a relay under test: reports each file write and each connection.
const fs = require('node:fs');
const { syncBuiltinESMExports } = require('node:module');
const net = require('node:net');

const { writeSync } = fs;
const WRITERS = /^(writeFile|appendFile|copyFile|cp|rename|createWriteStream|open)(Sync)?$/;

function watch(owner, name, describe) {
  const original = owner[name];
  owner[name] = function (...args) {
    const effect = describe(...args);
    if (effect) writeSync(2, `effect: ${effect}\n`);
    return original.apply(this, args);
  };
}

const opensToWrite = (flags) =>
  typeof flags === 'string'
    ? /[wa+]/.test(flags)
    : flags & (fs.constants.O_WRONLY | fs.constants.O_RDWR);

// npm itself, which starts the relay, is not under watch.
if (process.env.npm_lifecycle_event === 'relay') {
  for (const owner of [fs, fs.promises]) {
    for (const name of Object.keys(owner).filter((key) => WRITERS.test(key))) {
      watch(
        owner,
        name,
        (path, flags) => (!name.startsWith('open') || opensToWrite(flags)) && `wrote ${path}`,
      );
    }
  }
  watch(net.Socket.prototype, 'connect', (target) => {
    const [{ host, port, path }] = [target].flat();
    // tsx looks for its own command-line parent on a local pipe.
    return !path?.includes('tsx') && `connected ${path ?? `${host}:${port}`}`;
  });
  syncBuiltinESMExports();
}
