import { expect } from '@playwright/test';

/** Controls the fake model server at `baseUrl`. docs/development.md describes its rules. */
export function createFakeModelControl(baseUrl) {
  async function sendRequest(method, path, body) {
    const options = { method, body: JSON.stringify(body) };
    return (await fetch(`${baseUrl}/control/${path}`, options)).status;
  }

  async function addRule(rule) {
    expect(await sendRequest('POST', 'rules', rule)).toBe(204);
  }

  return {
    addRule,
    clearRules: () => sendRequest('DELETE', 'rules'),
    /** Every panel after the next `drawnCount` waits for its own `releaseRequest()`. */
    holdPanels: (drawnCount = 0) => addRule({ task: 'image', action: 'hang', skip: drawnCount }),
    /** Waits until a request hangs, then lets it finish. */
    releaseRequest: () => expect.poll(() => sendRequest('POST', 'releases')).toBe(204),
  };
}
