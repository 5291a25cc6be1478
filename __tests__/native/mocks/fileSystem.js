import {EventEmitter} from 'node:events';
import {dirname} from 'node:path/posix';

/** Replace `serve(request, emit)` to decide what a download gets. */
export const mockFileSystem = () => {
  const events = new EventEmitter();
  const folders = new Map();
  const files = new Map();
  const disk = {
    folders,
    files,
    serve: jest.fn(async () => ({statusCode: 200, body: 'content'})),
  };

  const subscribeTo = event => listener => {
    events.on(event, listener);
    return {remove: () => events.off(event, listener)};
  };

  disk.native = {
    getConstants: () => ({CachesDirectoryPath: '/cache'}),
    mkdir: async path => {
      folders.set(path, Date.now() / 1000);
    },
    readDir: async parent => {
      if (folders.size === 0) {
        throw new Error(`ENOENT: ${parent}`);
      }
      return [...folders]
        .filter(([path]) => dirname(path) === parent)
        .map(([path, mtime]) => ({path, mtime}));
    },
    unlink: async folder => {
      folders.delete(folder);
      [...files.keys()]
        .filter(path => dirname(path) === folder)
        .forEach(path => files.delete(path));
    },
    downloadFile: async request => {
      const {jobId, toFile} = request;
      if (!folders.has(dirname(toFile))) {
        throw new Error(`ENOENT: ${toFile}`);
      }
      const {statusCode, body} = await disk.serve(request, (event, detail) =>
        events.emit(event, {jobId, ...detail}),
      );
      if (statusCode === 200) {
        files.set(toFile, body);
      }
      return {jobId, statusCode};
    },
    onDownloadProgress: subscribeTo('progress'),
    onDownloadResumable: subscribeTo('resumable'),
  };
  return disk;
};
