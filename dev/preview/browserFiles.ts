import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/src/services/device';

/** Downloads a file in place of the share sheet, and picks one with the browser's dialog. */
export const BROWSER_FILES: FileExchange = {
  shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = `data:application/json;charset=utf-8,${encodeURIComponent(text)}`;
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (file === undefined) return null;
    return {
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
