/** A failure that the app explains to the user. `code` is one of the protocol's ERROR_CODES. */
export class PageError extends Error {
  constructor(code, message, values = {}) {
    super(message);
    this.code = code;
    this.values = values;
  }
}

/** Returns the protocol's form of anything thrown. */
export const describeFailure = (error) =>
  error instanceof PageError
    ? { code: error.code, message: error.message, values: error.values }
    : { code: 'unexpected', message: String(error?.message ?? error), values: {} };

/** Returns a rejection handler that throws a PageError in place of the original error. */
export const rethrowAs = (code, values) => (error) => {
  throw new PageError(code, String(error?.message ?? error), values);
};
