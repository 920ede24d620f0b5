import { createContext, use, type Context } from 'react';

import type { AuthController } from './authController';
import type { Services } from '../services/services';
import type { UserSession } from '../sync/userSession';

export const ServicesContext = createContext<Services | null>(null);
export const AuthContext = createContext<AuthController | null>(null);
/** Null while nobody is signed in. */
export const SessionContext = createContext<UserSession | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${name} has no value in this part of the component tree`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAuth(): AuthController {
  return useRequiredContext(AuthContext, 'AuthContext');
}

export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
