/** Parses hexadecimal bytes, such as "B0 14 7F". */
export function parseMessage(bytes) {
  const [status, data1, data2 = 0] = bytes.split(' ').map((byte) => parseInt(byte, 16));
  return { status, data1, data2 };
}

/** Delivers each of `messages`, given as hexadecimal bytes, from the selected input. */
export function receiveMessages({ core }, ...messages) {
  for (const bytes of messages) core.injectInput(parseMessage(bytes));
}

/** Builds a binding of CC 20 on channel 1 ("B0 14") to the first track's mute. */
export function buildBinding(fields = {}) {
  return {
    id: 'binding',
    source: 'cc',
    channel: 1,
    number: 20,
    action: 'muteTrack',
    target: 0,
    latching: false,
    ...fields,
  };
}
