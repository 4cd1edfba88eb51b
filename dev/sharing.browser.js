import { setStringAsync } from 'expo-clipboard';

let exportUrl;

function clearExports() {
  URL.revokeObjectURL(exportUrl);
}

async function shareFile({ uri, fileName, mimeType }) {
  clearExports();
  const content = await (await fetch(uri)).blob();
  exportUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: exportUrl, download: fileName }).click();
}

async function shareLink({ url }) {
  await setStringAsync(url);
}

/** The browser preview has no share sheet: a file is downloaded and a link is copied. */
export const browserSharing = { shareFile, shareLink, clearExports };
