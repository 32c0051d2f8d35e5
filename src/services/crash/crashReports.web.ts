/** Crashlytics has no web SDK. */
export function startCrashReports(): void {}

export function reportFailure(failure: unknown): void {
  console.error(failure);
}
