const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|\p{Control}\p{Bidi_Control}\s]+/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A file name that keeps the letters of `title`, in any script, and is valid on every system. */
export function createFileName(title, extension) {
  const baseName = title
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$1_');
  return `${baseName || 'Panelkin'}.${extension}`;
}
