/** The high nibble of a status byte. The low nibble is the zero-based channel. */
export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;

/** Returns the status byte for `messageType` on the one-based `channel`. */
export function createStatusByte(messageType: number, channel: number): number {
  return messageType + channel - 1;
}

export function getMessageType(status: number): number {
  return status & 0xf0;
}

/** Returns the one-based channel of `status`. */
export function getChannel(status: number): number {
  return (status & 0x0f) + 1;
}
