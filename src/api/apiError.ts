import { isAxiosError, isCancel, type AxiosError } from 'axios';
import { object, string, type ObjectSchema } from 'yup';

import { errorCodeValues, type ErrorCode, type ErrorResponse } from './generated';

type TransportErrorCode =
  'offline' | 'timeout' | 'network_error' | 'cancelled' | 'invalid_response';

export type ApiErrorCode = ErrorCode | TransportErrorCode;

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

const errorResponseSchema: ObjectSchema<ErrorResponse> = object({
  code: string().oneOf(errorCodeValues).required(),
  message: string().defined(),
}).required();

function convertAxiosError({ code, message, response }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'network_error', message);
  }
  // A proxy answers in its own format.
  return errorResponseSchema.isValidSync(response.data, { strict: true })
    ? new ApiError(response.data.code, response.data.message)
    : new ApiError('invalid_response', `HTTP ${response.status} without an error code`);
}

export function convertRequestError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled', 'The request was aborted');
  if (isAxiosError(error)) return convertAxiosError(error);
  throw error;
}

/** Returns the code of a caught `ApiError`, and rethrows any other error. */
export function getApiErrorCode(error: unknown): ApiErrorCode {
  if (error instanceof ApiError) return error.code;
  throw error;
}
