import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { writeBackup } from './dump';

export function backupRoutes(api: Api, { db }: Context): void {
  api.get('/operator/backup', { schema: { summary: 'Download a backup' } }, async (_request, reply) => {
    // Through a file, so that a slow download doesn't hold the embedded database's one connection.
    const folder = await mkdtemp(join(tmpdir(), 'home-nursing-backup-'));
    try {
      const path = join(folder, 'backup.gz');
      await writeBackup(db, path);
      const file = await open(path);
      reply.type('application/gzip').header('content-length', (await file.stat()).size);
      return await reply.send(file.createReadStream());
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  });
}
