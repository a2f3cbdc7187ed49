import { deleteExportFiles } from './exportFiles';
import { deleteOrphanedPhotos } from './orphanedPhotos';

/** Deletes files that earlier launches left. Never rejects: the next launch retries. */
export async function cleanUpFiles(serviceContext) {
  await Promise.allSettled([
    deleteExportFiles(serviceContext),
    deleteOrphanedPhotos(serviceContext),
  ]);
}
