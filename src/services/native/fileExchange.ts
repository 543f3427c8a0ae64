import { File, Paths } from 'expo-file-system';

import type { FileExchange } from '../device';

interface FileSheets {
  presentShareSheet: (fileUri: string) => Promise<void>;
  /** Resolves with the URI of a local copy, or with nothing when the user cancels. */
  presentFilePicker: () => Promise<string | null | undefined>;
}

export function createFileExchange(sheets: FileSheets): FileExchange {
  return {
    async shareJsonFile(fileName, text) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await sheets.presentShareSheet(file.uri);
    },

    async pickFile() {
      const fileUri = await sheets.presentFilePicker();
      if (!fileUri) return null;
      const file = new File(fileUri);
      return { byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
