// Bounds the argument count of String.fromCharCode, which the call stack limits.
const SLICE_BYTE_COUNT = 8192;

function bytesToBinaryString(bytes) {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    text += String.fromCharCode.apply(null, bytes.subarray(offset, offset + SLICE_BYTE_COUNT));
  }
  return text;
}

function binaryStringToBytes(text) {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes;
}

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

export function encodeBase64(bytes) {
  return btoa(bytesToBinaryString(bytes));
}

export function decodeBase64(text) {
  return binaryStringToBytes(atob(text));
}

/** Encodes `value` as ASCII-only JSON. Reading it back then needs no TextDecoder, which is a slow polyfill on Hermes. */
export function encodeJson(value) {
  return binaryStringToBytes(JSON.stringify(value).replace(/[\u0080-\uffff]/g, escapeCharacter));
}

export function decodeJson(bytes) {
  return JSON.parse(bytesToBinaryString(bytes));
}
