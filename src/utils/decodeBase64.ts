export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const binaryText = atob(text);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}
