const FALLBACK_BASE_NAME = 'Panelkin';

// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

// Reserved in file systems or in file URIs, then control and text direction characters.
const UNSAFE_CHARACTERS =
  /[/\\:*?"<>|%#^`{}[\]\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;

/**
 * A file name that keeps the letters of `title`, in any script, and is valid on every system. A long
 * title is truncated to fit `qualifier`, which distinguishes one comic's files.
 */
export function createFileName(title, extension, qualifier) {
  const suffix = qualifier ? ` (${qualifier})` : '';
  const safeTitle = title.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...safeTitle]
    .slice(0, MAX_BASE_NAME_LENGTH - suffix.length)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || FALLBACK_BASE_NAME}${suffix}.${extension}`;
}
