import { format } from 'node:util';

const messages = [];

for (const method of ['error', 'warn']) {
  console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
}

// A test that expects a message spies on the method, with an empty implementation.
afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join('\n\n'));
});
