/** `code` is the server's, or `offline` or `timeout` when no answer came. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  /** True when the server refused the request itself, so that sending it again won't help. */
  get isRefusal(): boolean {
    if (this.status === null) return false;
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}
