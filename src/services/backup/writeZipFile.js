/** Passes the output of `zip` to `consumeChunk` in order, and pauses while chunks are pending. */
function streamZip(zip, consumeChunk) {
  return new Promise((resolve, reject) => {
    const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
    let queueTail = Promise.resolve();
    let pendingChunkCount = 0;

    stream.on('data', (chunk, { currentFile }) => {
      stream.pause();
      pendingChunkCount += 1;
      queueTail = queueTail.then(async () => {
        await consumeChunk(chunk, currentFile);
        pendingChunkCount -= 1;
        if (pendingChunkCount === 0) stream.resume();
      });
      queueTail.catch(reject);
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(queueTail));
    stream.resume();
  });
}

async function writeEntries(files, { zip, uri, onEntryStart }) {
  const writer = await files.openWriter(uri);
  let previousEntryName = null;
  try {
    await streamZip(zip, async (chunk, entryName) => {
      if (entryName && entryName !== previousEntryName) await onEntryStart(entryName);
      previousEntryName = entryName;
      await writer.writeChunk(chunk);
    });
  } finally {
    await writer.close();
  }
}

/** Streams `zip` uncompressed to `uri`, and awaits `onEntryStart(entryName)` before each entry. */
export async function writeZipFile(files, { zip, uri, onEntryStart }) {
  try {
    await writeEntries(files, { zip, uri, onEntryStart });
  } catch (error) {
    // A partial file that filled the storage would make every later database write fail.
    await files.deleteFile(uri);
    throw error;
  }
}
