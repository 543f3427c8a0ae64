import { useDialogs } from '@/src/components/overlays/useDialogs';
import { useLibraryStore } from '@/src/stores/appHooks';

/** Returns a function that asks for a new name and renames a project of the standalone app. */
export function useRenameProject(): (projectId: string, currentName: string) => Promise<void> {
  const dialogs = useDialogs();
  const renameProject = useLibraryStore((state) => state.renameProject);
  return async (projectId, currentName) => {
    const name = await dialogs.promptRename('project', currentName);
    if (name !== null) await renameProject(projectId, name);
  };
}
