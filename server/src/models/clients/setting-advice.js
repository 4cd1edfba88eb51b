/** What an operator should check after a response with `status`, or after none. */
export function getSettingAdvice({ settingPrefix: prefix }, status) {
  if (status === undefined) return `Check ${prefix}_URL, and that the server is running`;
  if (status === 401 || status === 403) return `Check ${prefix}_KEY`;
  if (status < 400 || status === 404 || status === 405) {
    return `Check ${prefix}_URL, which ends in /v1, and ${prefix}_NAME`;
  }
  if (status === 413) return `Raise the request size limit of the server at ${prefix}_URL`;
  if (status === 408 || status === 429 || status > 500) {
    return `The server at ${prefix}_URL is busy, starting or down`;
  }
  if (status === 500) {
    return `Read the log of the server at ${prefix}_URL: its model must take images, and have the memory and context for ${prefix}_CONCURRENCY requests`;
  }
  return `Check ${prefix}_PRESET, ${prefix}_NAME and ${prefix}_FIELDS`;
}
