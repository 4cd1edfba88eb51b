import { File } from 'expo-file-system';
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

function waitForChunk(delayMs, signal) {
  return new Promise((resolve, reject) => {
    signal.onabort = () =>
      reject(Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' }));
    if (delayMs === 0) resolve();
    else setTimeout(resolve, delayMs);
  });
}

function writeChunks(file, chunks) {
  file.create({ overwrite: true });
  file.write(Uint8Array.from(chunks.flatMap((chunk) => [...chunk])));
}

/**
 * Replaces `File.downloadFileAsync` with the behaviour of expo-file-system 57's File.ts,
 * FileSystemDownload.swift and FileSystemDownload.kt. The package's own mock supplies the disk.
 *
 * `getResponse(url)` returns `{ status, chunks, delayMs }`. Each chunk arrives after `delayMs`, and
 * a chunk that is an Error ends the connection.
 */
export function mockNativeDownload(getResponse) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file, options) => {
    const { status = 200, chunks = [], delayMs = 0 } = getResponse(url);
    if (status >= 300) {
      const separator = isAndroid ? ':' : '';
      throw new Error(`Unable to download a file: response has status${separator} ${status}`);
    }
    if (file.exists && !options.idempotent) throw new Error('Destination already exists');

    const receivedChunks = [];
    for (const chunk of chunks) {
      await waitForChunk(delayMs, options.signal);
      if (chunk instanceof Error) throw chunk;
      receivedChunks.push(chunk);
      // Android streams into the destination; iOS moves a complete file there.
      if (isAndroid) writeChunks(file, receivedChunks);
      options.onProgress({ bytesWritten: Buffer.concat(receivedChunks).length, totalBytes: -1 });
    }
    writeChunks(file, receivedChunks);
    return file;
  });
}
