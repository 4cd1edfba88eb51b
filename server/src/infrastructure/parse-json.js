/** Returns undefined for invalid JSON, because the SyntaxError message quotes the input. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
