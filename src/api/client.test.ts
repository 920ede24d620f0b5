import { AxiosError, type AxiosResponse } from 'axios';
import { number, object } from 'yup';

import { createApiClient } from './client';
import { createNetworkError, createResponseError } from '../../test/fakes/httpServer';
import { createTestServices, type TestServices } from '../../test/testServices';

const ROUTE = 'GET /count';
const proxyResponse = { status: 502, data: '<h1>Bad Gateway</h1>' } as AxiosResponse;

function requestCount(services: TestServices) {
  const client = createApiClient(services, { token: 'secret', onUnauthorized: () => {} });
  return client.requestJson({ url: '/count' }, object({ count: number().required() }));
}

it('sends the token as a bearer header', async () => {
  const services = createTestServices();
  const handleRequest = jest.fn().mockReturnValue({ count: 1 });
  services.server.setHandler(ROUTE, handleRequest);

  await requestCount(services);

  expect(handleRequest.mock.calls[0][1].headers.Authorization).toBe('Bearer secret');
});

it('sends no request while offline', async () => {
  const services = createTestServices();
  services.network.setConnected(false);

  await Promise.allSettled([requestCount(services)]);

  expect(services.server.getRequestBodies(ROUTE)).toEqual([]);
});

it.each([
  ['quota_exhausted', createResponseError(402, 'quota_exhausted')],
  ['network_error', createNetworkError()],
  ['timeout', new AxiosError('timeout', AxiosError.ETIMEDOUT)],
  ['invalid_response', new AxiosError('502', undefined, undefined, undefined, proxyResponse)],
])('maps a failed request to %s', async (expectedCode, error) => {
  const services = createTestServices();
  services.server.failRequests(ROUTE, error);

  await expect(requestCount(services)).rejects.toMatchObject({ code: expectedCode });
});

it.each([{ count: '1' }, {}, '<html>Wi-Fi login</html>', '', null])(
  'rejects the body %j as invalid_response',
  async (body) => {
    const services = createTestServices();
    services.server.setHandler(ROUTE, () => body);

    await expect(requestCount(services)).rejects.toMatchObject({ code: 'invalid_response' });
  },
);
