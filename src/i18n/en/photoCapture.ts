export const photoCapture = {} as const;
