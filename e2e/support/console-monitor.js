const PROBLEM_TYPES = ['error', 'warning'];

/** Collects the console errors, console warnings and uncaught errors of every page. */
export function monitorConsole(context) {
  const messages = new Set();
  const expectedPatterns = [];

  context.on('weberror', (webError) => messages.add(`uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (!PROBLEM_TYPES.includes(message.type())) return;
    messages.add(`${message.type()}: ${message.text()} (${message.location().url})`);
  });

  const allowMessages = (pattern) => expectedPatterns.push(pattern);

  return {
    allowMessages,
    /** Chromium logs every failed request. `reason` is an HTTP status or a network error name. */
    allowFailedRequests(reason) {
      allowMessages(new RegExp(`^error: Failed to load resource: .*(of |::)${reason} `));
    },
    listUnexpectedMessages: () =>
      [...messages].filter((message) => !expectedPatterns.some((pattern) => pattern.test(message))),
  };
}
