import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const UNIFORM_TYPE_IDENTIFIERS = {
  'image/jpeg': 'public.jpeg',
  'application/pdf': 'com.adobe.pdf',
};

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

function clearExports() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Opens the share sheet with a copy of the local file at `uri`. The copy stays until the next export
 * or sign-out, because on Android the receiving app may read it after the sheet has closed.
 */
async function shareFile({ uri, fileName, mimeType, title }) {
  clearExports();
  getExportDirectory().create();
  const file = new File(getExportDirectory(), fileName);
  await new File(uri).copy(file);
  await shareAsync(file.uri, {
    mimeType,
    UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType],
    dialogTitle: title,
  });
}

/** The link goes in `message`, because Android ignores `url`. */
async function shareLink({ url, title }) {
  await Share.share({ message: url, title }, { subject: title, dialogTitle: title });
}

export const sharing = { shareFile, shareLink, clearExports };
