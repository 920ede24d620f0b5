export const dishPhoto = {} as const;
