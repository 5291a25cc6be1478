import {basename} from 'node:path/posix';

/** `offered` lists what the sheet found on `disk` at each URL it was given. */
export const mockShareSheet = disk => {
  const sheet = {offered: [], cancels: false};

  sheet.native = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: async ({url, urls = [url], type}) => {
      const path = decodeURIComponent(new URL(urls[0]).pathname);
      sheet.offered.push({
        name: basename(path),
        type,
        body: disk.files.get(path),
      });
      return {success: !sheet.cancels, message: ''};
    },
  };
  return sheet;
};
