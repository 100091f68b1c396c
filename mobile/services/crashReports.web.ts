// Bugsnag's Expo client does not run in a browser, where errors go to the console.
export const startCrashReports = (): void => undefined;
export const tagReports = (_id: string | null): void => undefined;
export const reportError = (error: unknown): void => console.error(error);
