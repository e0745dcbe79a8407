export function formatHex(number, digitCount = 2) {
  return number.toString(16).toUpperCase().padStart(digitCount, '0');
}

export function formatHexBytes(bytes, separator = '') {
  return bytes.map((byte) => formatHex(byte)).join(separator);
}

/** Parses an even number of hex digits without separators. The caller validates `text`. */
export function parseHexBytes(text) {
  const bytes = [];
  for (let offset = 0; offset < text.length; offset += 2) {
    bytes.push(parseInt(text.slice(offset, offset + 2), 16));
  }
  return bytes;
}
