/**
 * An error whose cause the user can act on. `message` is for developers; screens show the
 * translation of `messageKey`, interpolated with `values`.
 */
export class UserFacingError extends Error {
  constructor(message, { messageKey, values = {}, cause }) {
    super(message, { cause });
    this.name = 'UserFacingError';
    this.messageKey = messageKey;
    this.values = values;
  }
}
