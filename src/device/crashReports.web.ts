// The browser preview sends no reports.

export function reportError(error: unknown): void {
  console.error(error);
}

export function setCrashAccount(_accountId: string | null): void {}
