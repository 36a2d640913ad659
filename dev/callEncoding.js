import { Buffer } from 'buffer';

// JSON for calls to the stand-in server, with byte arrays as base64.

export const encodeCall = (value) =>
  JSON.stringify(value, function replaceBytes(key, member) {
    // `member` has been through toJSON, which turns a Buffer into a plain object.
    const original = this[key];
    return original instanceof Uint8Array
      ? { base64Bytes: Buffer.from(original).toString('base64') }
      : member;
  });

export const decodeCall = (text) =>
  JSON.parse(text, (_key, member) =>
    typeof member?.base64Bytes === 'string'
      ? new Uint8Array(Buffer.from(member.base64Bytes, 'base64'))
      : member,
  );
