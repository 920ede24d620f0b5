import { BillingError } from '../../billing';

/** A rejection handler for native calls, whose errors have no type. */
export function throwBillingError(cause: unknown): never {
  throw new BillingError('A native store call failed', { cause });
}
