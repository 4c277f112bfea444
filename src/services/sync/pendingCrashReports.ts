export const reportError = (error: unknown): void => console.error(error);
export const setCrashAccount = (_accountId: string | null): void => undefined;
