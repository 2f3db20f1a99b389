/** Returns a version 4 UUID. `crypto.randomUUID` needs HTTPS and Chrome 92. */
export function createUuid() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  const versionByte = 0x40 + (bytes[6] % 0x10);
  const variantByte = 0x80 + (bytes[8] % 0x40);
  bytes[6] = versionByte;
  bytes[8] = variantByte;
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join('')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
