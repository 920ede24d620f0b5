import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ErrorCode } from '../../src/api/generated';

/** A method and a path, such as 'POST /generations'. */
type Route = string;

/** Returns the response body, or throws one of the errors below. */
type Handler = (body: any, config: InternalAxiosRequestConfig) => unknown;

export function createResponseError(status: number, code: ErrorCode) {
  const response = { status, data: { code, message: code } } as AxiosResponse;
  return new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, undefined, undefined, response);
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** A handler that never answers, so the request ends by its timeout or its abort signal. */
export const waitForTimeout: Handler = (_body, { timeout, signal }) =>
  new Promise((_resolve, reject) => {
    setTimeout(() => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)), timeout);
    signal?.addEventListener?.('abort', reject);
  });

/** An axios adapter with replaceable routes, so tests cover the real client and its validation. */
export class FakeHttpServer {
  private readonly handlers = new Map<Route, Handler>();
  private readonly requests: { route: Route; body: any }[] = [];

  readonly adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    this.requests.push({ route, body });
    const data = JSON.stringify(await this.getHandler(route)(body, config));
    return { status: 200, statusText: 'OK', headers: {}, config, data };
  };

  getRequestBodies(route: Route) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  getHandler(route: Route) {
    const handler = this.handlers.get(route);
    if (!handler) throw new Error(`No handler for ${route}`);
    return handler;
  }

  /** Returns a function that restores the previous handler. */
  setHandler(route: Route, handler: Handler) {
    const previousHandler = this.handlers.get(route);
    this.handlers.set(route, handler);
    return () => void (previousHandler && this.handlers.set(route, previousHandler));
  }

  failRequests(route: Route, error: AxiosError) {
    return this.setHandler(route, () => Promise.reject(error));
  }

  /** The server handles each request, but the app sees a network error. */
  dropResponses(route: Route) {
    return this.interceptResponses(route, () => Promise.reject(createNetworkError()));
  }

  /** The server handles each request at once. Returns a function that delivers the responses. */
  delayResponses(route: Route) {
    let deliverResponses = () => {};
    const delivery = new Promise<void>((resolve) => (deliverResponses = resolve));
    this.interceptResponses(route, () => delivery);
    return deliverResponses;
  }

  private interceptResponses(route: Route, beforeDelivery: () => Promise<void>) {
    const handler = this.getHandler(route);
    return this.setHandler(route, async (body, config) => {
      const responseBody = await handler(body, config);
      await beforeDelivery();
      return responseBody;
    });
  }
}
