/**
 * Calls `onProgress({ completedCount, totalCount })`, then waits for a timer. jszip yields only
 * through microtasks in React Native, so without the timer no frame would show the progress.
 */
export async function reportProgress(onProgress, completedCount, totalCount) {
  if (!onProgress) return;
  onProgress({ completedCount, totalCount });
  await new Promise((resolve) => setTimeout(resolve, 0));
}
