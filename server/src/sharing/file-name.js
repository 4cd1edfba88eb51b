const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|\p{Control}\p{Bidi_Control}\s]+/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
const MAX_BYTE_COUNT = 255;

function truncateToBytes(text, byteCount) {
  return text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(byteCount)).read);
}

/**
 * A file name that keeps the letters of `title`, in any script, and is valid on every system.
 * `label` tells a comic's files apart, and is never truncated.
 */
export function createFileName(title, extension, label) {
  const suffix = label ? ` (${label}).${extension}` : `.${extension}`;
  const baseName = title
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$1_');
  return (
    truncateToBytes(baseName || 'Panelkin', MAX_BYTE_COUNT - Buffer.byteLength(suffix)) + suffix
  );
}
