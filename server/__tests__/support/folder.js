import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** An empty folder that goes when test `t` ends. */
export const scratchFolder = async t => {
  const folder = await mkdtemp(join(tmpdir(), 'dewpost-'));
  t.after(() => rm(folder, {recursive: true}));
  return folder;
};
