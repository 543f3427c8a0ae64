import type { ToastContent } from '@/src/components/overlays/toastContent';
import {
  checkMappingFileSize,
  INVALID_FILE_MESSAGE,
  MappingFileError,
  parseMappingFile,
} from '@/src/mapping/parseMappingFile';
import { copyPresetFields } from '@/src/mapping/presetEdits';
import { useMappingStore, useServices, useToastStore } from '@/src/stores/appHooks';

function describeFailure(error: unknown): ToastContent {
  if (error instanceof MappingFileError) {
    return { tone: 'warning', message: INVALID_FILE_MESSAGE, detail: error.reason };
  }
  return {
    tone: 'warning',
    message: 'Couldn’t read the file',
    detail: 'Check that it has finished downloading, and try again.',
  };
}

/** Returns a function that imports a picked file, and resolves with whether a preset was added. */
export function useMappingImport(): () => Promise<boolean> {
  const { files } = useServices();
  const addPreset = useMappingStore((state) => state.addPreset);
  const showToast = useToastStore((state) => state.showToast);

  return async () => {
    try {
      const file = await files.pickFile();
      if (file === null) return false;
      checkMappingFileSize(file.byteCount);
      const preset = addPreset(copyPresetFields(parseMappingFile(await file.readBytes())));
      showToast({ tone: 'success', message: `Imported “${preset.name}”` });
      return true;
    } catch (error) {
      showToast(describeFailure(error));
      return false;
    }
  };
}
