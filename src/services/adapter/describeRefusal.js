import { formatHex } from '../../utils/hex';

const UNSUPPORTED = 'it does not support this request';
const WRONG_SESSION = 'it does not accept this request in its current mode';

const REASONS_BY_CODE = {
  0x10: 'it gave no reason',
  0x11: UNSUPPORTED,
  0x12: 'it does not support this request in this form',
  0x21: 'it is busy. Try again in a moment',
  0x22: 'its own conditions are not met',
  0x31: UNSUPPORTED,
  0x33: 'it needs a security unlock that Glowplug does not perform',
  0x7e: WRONG_SESSION,
  0x7f: WRONG_SESSION,
  0xe3: 'one of its safety limits was exceeded',
};

/** Explains a negative response code to the user. */
export function describeRefusal(code) {
  return `The module refused: ${REASONS_BY_CODE[code] ?? `its reason code is ${formatHex(code)}`}.`;
}
