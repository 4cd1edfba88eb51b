import { listEpisodeNumbers } from './comic-repository.js';

/** The `previousEpisode` of a sequel's script. A comic that 1.0.0 stored has no summaries. */
export function summarizeEpisode({ title, panels, episodeNumber }) {
  const summaries = panels.map(({ script, captionText }) => script?.summary || captionText);
  return { title, summaries: summaries.filter(Boolean), episodeNumber };
}

/**
 * The columns that make a new comic continue `previousComic`. It gets the first free number after
 * that comic's, so a retry of a failed or deleted episode gets the same number. The
 * transaction must have locked the user.
 */
export async function createSequelColumns(transaction, previousComic) {
  const { seriesId } = previousComic;
  const usedNumbers = await listEpisodeNumbers(transaction, seriesId);
  let episodeNumber = previousComic.episodeNumber + 1;
  while (usedNumbers.includes(episodeNumber)) episodeNumber += 1;
  return { seriesId, episodeNumber };
}
