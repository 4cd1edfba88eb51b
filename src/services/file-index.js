import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'file-cache-order';
const SAVE_DELAY_MS = 1000;

async function loadSizes(fileStore) {
  const [files, savedOrder] = await Promise.all([
    fileStore.listFiles(),
    AsyncStorage.getItem(STORAGE_KEY),
  ]);
  const ranks = new Map(JSON.parse(savedOrder ?? '[]').map((name, rank) => [name, rank]));
  // A file without a rank was written after the last save.
  const getRank = ({ name }) => ranks.get(name) ?? ranks.size;
  files.sort((first, second) => getRank(first) - getRank(second));
  return new Map(files.map(({ name, size }) => [name, size]));
}

/**
 * The names and sizes of the stored files, least recently used first. The order is saved
 * separately, because expo-file-system cannot set a file's access time.
 */
export async function loadFileIndex(fileStore) {
  const sizes = await loadSizes(fileStore);
  let saveTimer;

  function scheduleSave() {
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...sizes.keys()]));
    }, SAVE_DELAY_MS);
  }

  function markUsed(name, size) {
    sizes.delete(name);
    sizes.set(name, size);
    scheduleSave();
  }

  return {
    hasName: (name) => sizes.has(name),

    listNames: () => [...sizes.keys()],

    markUsed,

    /** Returns the file's size, or undefined when `name` is not in the index. */
    renewName(name) {
      if (sizes.has(name)) markUsed(name, sizes.get(name));
      return sizes.get(name);
    },

    removeName(name) {
      sizes.delete(name);
      scheduleSave();
    },

    /** The names to evict so that the remaining files take at most `maxBytes`. */
    listExcessNames(maxBytes) {
      let remainingBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);
      const names = [];
      for (const [name, size] of sizes) {
        if (remainingBytes <= maxBytes) break;
        names.push(name);
        remainingBytes -= size;
      }
      return names;
    },
  };
}
