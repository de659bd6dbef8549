import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const TEST_CODE = /[\\/](__tests__|testing[\\/]support)[\\/]/;

/** The files under a folder, in a fixed order. A file stands for itself, and a missing path for nothing. */
export function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** Changes when a source file is added, removed, renamed or edited, whatever the files' times say. */
export function fingerprintOf(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder).filter((path) => !TEST_CODE.test(path))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}
