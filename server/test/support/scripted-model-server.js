import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createModelClients } from './model-clients.js';

export const NO_RESPONSE = Symbol('no response');

/** A 200 chat completion. An object is sent as its JSON text. */
export function createChatResponse(content, choice = {}) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return { body: { choices: [{ finish_reason: 'stop', message: { content: text }, ...choice }] } };
}

export function createImageResponse(image) {
  return { body: { data: [{ b64_json: image.toString('base64') }] } };
}

/**
 * Starts a loopback server for the current test, which sends `responses` ({ status, headers, body })
 * in order and repeats the last one. Resolves to both clients and the received requests.
 */
export async function startScriptedModelServer(responses, environment) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const received = new Response(await buffer(request), { headers: request.headers });
    const isJson = request.headers['content-type'] === 'application/json';
    requests.push({
      path: request.url,
      headers: request.headers,
      body: await (isJson ? received.json() : received.formData()),
    });
    const next = responses[requests.length - 1] ?? responses.at(-1);
    if (next === NO_RESPONSE) return;
    response.writeHead(next.status ?? 200, next.headers);
    response.end(typeof next.body === 'string' ? next.body : JSON.stringify(next.body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function closeServer() {
    server.close();
    server.closeAllConnections();
  }
  onTestFinished(closeServer);
  const url = `http://127.0.0.1:${server.address().port}/v1`;
  return { url, requests, closeServer, ...createModelClients(url, environment) };
}
