// Loaded into a server's process: from SIGUSR2 on, every sync to disk fails.
import fs from 'node:fs';

process.on('SIGUSR2', () => {
  fs.fsyncSync = () => {
    throw Object.assign(new Error('EIO: i/o error, fsync'), { code: 'EIO' });
  };
  console.log('The disk has failed');
});
