import { object, string, type ObjectSchema } from 'yup';

import type { Credentials } from '../generated';

export const credentialsSchema: ObjectSchema<Credentials> = object({
  token: string().required(),
  userId: string().required(),
  email: string().required(),
});
