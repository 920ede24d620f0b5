export function useOpenPlansAtZero(): void {}
