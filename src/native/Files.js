import {downloadFile} from '@dr.pogodin/react-native-fs';
import {AppState, Platform} from 'react-native';
import Share from 'react-native-share';
import {createFolder, removeFolder, removeOldFolders} from './SaveFolders';

const PROGRESS_INTERVAL_MS = 100;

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

const fileUrl = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const save = async ({filename, contentType, ...request}) => {
  const folder = await createFolder();
  const path = `${folder}/${filename.replace(/\//g, '_')}`;
  let stillInUse = false;
  try {
    const {statusCode: status} = await download(request, path);
    if (status !== 200) {
      throw Object.assign(new Error('The download was refused'), {status});
    }
    request.onProgress?.(1);
    const {success} = await Share.open({
      url: fileUrl(path),
      type: contentType,
      failOnCancel: false,
    });
    // Android can answer, even "cancelled", while the chosen app still reads.
    stillInUse = Platform.OS === 'android';
    return success;
  } finally {
    if (!stillInUse) {
      await removeFolder(folder);
    }
  }
};

AppState.addEventListener('change', removeOldFolders);

export const files = {save};
