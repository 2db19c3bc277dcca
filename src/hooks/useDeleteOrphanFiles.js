import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';

/** Returns a stable `deleteOrphanFiles()`. It fails silently, because the next launch repeats it. */
export function useDeleteOrphanFiles() {
  const { files } = useServices();
  const store = useStore();

  async function deleteOrphanFiles() {
    const orphanNames = await store.findOrphanFiles(await files.listEarlierSources());
    await Promise.all(orphanNames.map((fileName) => files.deleteSource(fileName)));
  }

  return useMutation({ mutationFn: deleteOrphanFiles }).mutate;
}
