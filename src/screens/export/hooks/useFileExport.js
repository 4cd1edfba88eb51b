import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useFetchComic } from '@/queries/comics';
import { createFileName } from '@/utils/file-name';

import { getPdfUrl } from '../export-urls';

/** Each function downloads a file of the comic and opens the share sheet with it. */
export function useFileExport(comicId) {
  const { t } = useTranslation('export');
  const navigation = useNavigation();
  const { fileCache, sharing, analytics } = useServices();
  const fetchComic = useFetchComic();

  async function shareFile({ url, event, ...file }) {
    const uri = await fileCache.getUri(url);
    // A share sheet must not open over a screen that has taken the focus during the download.
    if (!navigation.isFocused()) return;
    await sharing.shareFile({ uri, ...file });
    analytics.trackEvent(event.name, { method: event.method });
  }

  /** `getUrl` takes the current comic: an edit on another device replaces its images. */
  async function shareImage(getUrl, qualifier) {
    const comic = await fetchComic(comicId);
    await shareFile({
      url: getUrl(comic),
      title: comic.title,
      fileName: createFileName(comic.title, 'jpg', qualifier),
      mimeType: 'image/jpeg',
      event: { name: 'comic_shared', method: 'image' },
    });
  }

  async function sharePdf({ layout, paperSize }) {
    const comic = await fetchComic(comicId);
    const isPage = layout === 'page';
    const title = layout === 'series' ? comic.seriesTitle : comic.title;
    const url = getPdfUrl(comic, { layout, paperSize });
    // A PDF's URL has no version, so the file cache must neither supply it nor keep it.
    const deleteStoredPdf = () => fileCache.pruneFiles({ prefix: url });
    await deleteStoredPdf();
    await shareFile({
      url,
      title,
      fileName: createFileName(title, 'pdf', !isPage && t(`fileQualifiers.${layout}`)),
      mimeType: 'application/pdf',
      event: { name: 'comic_exported', method: isPage ? 'page' : 'book' },
    }).finally(deleteStoredPdf);
  }

  return { shareImage, sharePdf };
}
