import axios from 'axios';

export const files = {
  save: async ({url, headers, filename, contentType, onProgress}) => {
    const {data} = await axios.get(url, {
      headers,
      responseType: 'blob',
      onDownloadProgress: ({progress = 0}) => onProgress?.(progress),
    });
    const href = URL.createObjectURL(new Blob([data], {type: contentType}));
    Object.assign(document.createElement('a'), {
      href,
      download: filename,
    }).click();
    URL.revokeObjectURL(href);
    return true;
  },
};
