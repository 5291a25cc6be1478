import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';

// The cache is in no backup, and Android can share from it.
const ROOT = `${CachesDirectoryPath}/saves`;
const KEEP_MS = 60 * 60 * 1000;

let created = 0;

/** One folder for each save, so that equal file names never meet. */
export const createFolder = async () => {
  const folder = `${ROOT}/${Date.now()}-${created++}`;
  await mkdir(folder);
  return folder;
};

/** Never rejects: what is left goes with the old folders. */
export const removeFolder = folder => unlink(folder).catch(() => {});

export const removeOldFolders = async () => {
  // ROOT is missing until the first save.
  const folders = await readDir(ROOT).catch(() => []);
  await Promise.all(
    folders
      .filter(({mtime}) => Date.now() - mtime > KEEP_MS)
      .map(({path}) => removeFolder(path)),
  );
};
