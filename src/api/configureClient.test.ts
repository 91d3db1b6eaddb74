import { configureClient } from './configureClient';
import { NetworkError } from './errors';
import { createClient } from './generated/client';

const client = configureClient(createClient(), { baseUrl: 'http://api.test' });

/** Answers as expo/fetch does, which resolves at the headers and reads the body in `text`. */
function mockResponse(status, text, contentType = 'application/json') {
  const headers = new Headers({ 'Content-Type': contentType });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status, headers, text });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('returns a JSON body', async () => {
  mockResponse(200, async () => '{"name":"Crème"}');

  expect((await client.get({ url: '/sync' })).data).toEqual({ name: 'Crème' });
});

it.each(['', '{"changes":['])('rejects the truncated body %j with a NetworkError', async (text) => {
  mockResponse(200, async () => text);

  await expect(client.get({ url: '/sync' })).rejects.toThrow(NetworkError);
});

it('rejects with a NetworkError when reading the body fails', async () => {
  mockResponse(200, () => Promise.reject(new Error('connection lost')));

  await expect(client.get({ url: '/sync' })).rejects.toThrow(NetworkError);
});

it('times out on a body that never settles', async () => {
  jest.useFakeTimers();
  mockResponse(200, () => new Promise(() => undefined));
  const result = client.get({ url: '/sync' }).catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBeInstanceOf(NetworkError);
});

it.each([204, 304])('accepts status %i with no body', async (status) => {
  mockResponse(status, async () => '');

  const { response } = await client.get({ url: '/catalog', throwOnError: false });

  expect(response.status).toBe(status);
});

it("rejects a proxy's error page with its status", async () => {
  mockResponse(502, async () => '<h1>Bad Gateway</h1>', 'text/html');

  await expect(client.get({ url: '/sync' })).rejects.toMatchObject({ status: 502 });
});
