import {downloadFile} from '@dr.pogodin/react-native-fs';
import {AppState, Platform} from 'react-native';
import {createFolder, removeFolder, removeOldFolders} from './SaveFolders';
import {offerFile} from './ShareSheet';

const PROGRESS_INTERVAL_MS = 100;

let underWay = 0;

const download = ({url, headers, onProgress}, path) =>
  new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten, contentLength}) => {
        if (contentLength > 0) {
          onProgress?.(Math.min(bytesWritten / contentLength, 1));
        }
      },
      // iOS never settles a broken download that it could resume.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(resolve, reject);
  });

const save = async ({filename, contentType, ...request}) => {
  const folder = await createFolder();
  const path = `${folder}/${filename.replace(/\//g, '_')}`;
  let stillInUse = false;
  underWay += 1;
  try {
    const {statusCode: status} = await download(request, path);
    if (status !== 200) {
      throw Object.assign(new Error('The download was refused'), {status});
    }
    request.onProgress?.(1);
    const saved = await offerFile(path, contentType);
    // Android can answer, even "cancelled", while the chosen app still reads.
    stillInUse = Platform.OS === 'android';
    return saved;
  } finally {
    underWay -= 1;
    if (!stillInUse) {
      await removeFolder(folder);
    }
  }
};

// A save can wait hours for the user's return, and its folder is not left over.
AppState.addEventListener('change', () => underWay === 0 && removeOldFolders());

export const files = {save};
