import { create, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import type { Schema } from 'yup';

import { ApiError, convertRequestError } from './apiError';
import type { Network } from '../services/network';

const DEFAULT_TIMEOUT_MS = 15_000;

/** For requests on which the server waits for a model, a store or a mail server. */
export const LONG_TIMEOUT_MS = 60_000;

export type UnauthorizedCode = 'unauthorized' | 'account_deleted';

/** Both methods reject with an `ApiError`. */
export interface ApiClient {
  sendRequest(config: AxiosRequestConfig): Promise<unknown>;
  requestJson<Body>(config: AxiosRequestConfig, schema: Schema<Body>): Promise<Body>;
}

interface Transport {
  httpConfig: CreateAxiosDefaults;
  network: Network;
}

interface Authentication {
  token: string;
  onUnauthorized: (code: UnauthorizedCode) => void;
}

export function createApiClient(
  { httpConfig, network }: Transport,
  authentication?: Authentication,
): ApiClient {
  const http = create({
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: authentication && { Authorization: `Bearer ${authentication.token}` },
    ...httpConfig,
  });

  async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    if (!(await network.isConnected())) {
      throw new ApiError('offline', `No network connection for ${config.url}`);
    }
    try {
      return (await http.request(config)).data;
    } catch (error) {
      const apiError = convertRequestError(error);
      if (apiError.code === 'unauthorized' || apiError.code === 'account_deleted') {
        authentication?.onUnauthorized(apiError.code);
      }
      throw apiError;
    }
  }

  async function requestJson<Body>(
    config: AxiosRequestConfig,
    schema: Schema<Body>,
  ): Promise<Body> {
    const body = await sendRequest(config);
    if (schema.isValidSync(body, { strict: true })) return body;
    throw new ApiError('invalid_response', `The response of ${config.url} fails validation`);
  }

  return { sendRequest, requestJson };
}
