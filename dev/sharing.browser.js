import { setStringAsync } from 'expo-clipboard';

let exportUrl;

function clearExports() {
  URL.revokeObjectURL(exportUrl);
}

async function shareFile({ bytes, fileName, mimeType }) {
  clearExports();
  exportUrl = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: exportUrl, download: fileName }).click();
}

async function shareLink({ url }) {
  await setStringAsync(url);
}

/** The browser preview has no share sheet: a file is downloaded and a link is copied. */
export const browserSharing = { shareFile, shareLink, clearExports };
