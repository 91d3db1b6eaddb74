export function encodeDataUri(bytes: Uint8Array, mimeType: string | null): string {
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return `data:${mimeType};base64,${base64}`;
}

export function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
  const [, base64 = ''] = uri.split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
