import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {build} from 'vite';
import {configFile} from '../../dev/preview/vite.js';

const ROOT = path.join(import.meta.dirname, '../..');
const BUILDS = path.join(ROOT, 'build/preview');
const SOURCE_FOLDERS = ['src', 'rules', 'dev', 'assets', 'icon'];
const SOURCE_FILES = ['app.json', 'package.json', 'package-lock.json'];

// Long enough for any run that still serves an outdated build to end.
const KEEP_MS = 60 * 60 * 1000;

const filesUnder = folder =>
  fs
    .readdirSync(path.join(ROOT, folder), {
      recursive: true,
      withFileTypes: true,
    })
    .filter(entry => entry.isFile())
    .map(({parentPath, name}) => path.join(parentPath, name));

const hashOfSources = () =>
  [
    ...SOURCE_FOLDERS.flatMap(filesUnder),
    ...SOURCE_FILES.map(file => path.join(ROOT, file)),
  ]
    .sort()
    .reduce(
      (hash, file) => hash.update(file).update(fs.readFileSync(file)),
      createHash('sha256'),
    )
    .digest('hex')
    .slice(0, 16);

const remove = folder => fs.rmSync(folder, {recursive: true, force: true});

const removeOldBuilds = () =>
  fs
    .readdirSync(BUILDS)
    .map(name => path.join(BUILDS, name))
    .filter(
      folder =>
        Date.now() - fs.statSync(folder, {throwIfNoEntry: false})?.mtimeMs >
        KEEP_MS,
    )
    .forEach(remove);

/**
 * The folder of a production build of the preview. It is named by a hash of
 * the sources, so test files share it and it is never stale.
 */
export const previewBuild = async () => {
  const folder = path.join(BUILDS, hashOfSources());
  if (fs.existsSync(folder)) {
    return folder;
  }
  fs.mkdirSync(BUILDS, {recursive: true});
  removeOldBuilds();
  const outDir = fs.mkdtempSync(`${folder}-`);
  try {
    await build({configFile, build: {outDir, emptyOutDir: false}});
    fs.renameSync(outDir, folder);
  } catch (error) {
    // Another test file may have finished the same build first.
    if (!fs.existsSync(folder)) {
      throw error;
    }
  } finally {
    remove(outDir);
  }
  return folder;
};
