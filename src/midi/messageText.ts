import {
  CONTROL_CHANGE,
  getChannel,
  getMessageType,
  NOTE_OFF,
  NOTE_ON,
} from '@/src/project/midiStatus';
import { formatNote } from '@/src/project/noteNames';
import type { MidiMessage } from '@/src/services/midi';

const POLY_PRESSURE = 0xa0;
const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;
const PITCH_BEND = 0xe0;

const PITCH_BEND_CENTER = 8192;

const CHANNEL_MODE_NAMES: Partial<Record<number, string>> = {
  120: 'All sound off',
  121: 'Reset all controllers',
  122: 'Local control',
  123: 'All notes off',
  124: 'Omni off',
  125: 'Omni on',
  126: 'Mono on',
  127: 'Poly on',
};

interface MessageField {
  text: string;
  spokenText: string;
}

interface MessageContent {
  title: string;
  fields: MessageField[];
}

function createField(text: string, spokenText = text): MessageField {
  return { text, spokenText };
}

/** Creates a field that shows the bare number, and has `name` spoken before it. */
function createNumberField(name: string, value: number): MessageField {
  return createField(String(value), `${name} ${value}`);
}

/** Returns the message type, with a note-on of velocity 0 as the note-off that it means. */
function getEffectiveType({ status, data2 }: MidiMessage): number {
  const messageType = getMessageType(status);
  return messageType === NOTE_ON && data2 === 0 ? NOTE_OFF : messageType;
}

function getControlChangeContent({ data1, data2 }: MidiMessage): MessageContent {
  const modeName = CHANNEL_MODE_NAMES[data1];
  const value = createNumberField('value', data2);
  return modeName === undefined
    ? { title: `CC ${data1}`, fields: [value] }
    : { title: modeName, fields: [createField(`CC ${data1}`), value] };
}

function getContent(message: MidiMessage): MessageContent {
  const { data1, data2 } = message;
  const note = createField(formatNote(data1));
  switch (getEffectiveType(message)) {
    case NOTE_OFF:
      return { title: 'Note off', fields: [note] };
    case NOTE_ON:
      return { title: 'Note on', fields: [note, createNumberField('velocity', data2)] };
    case POLY_PRESSURE:
      return { title: 'Poly aftertouch', fields: [note, createNumberField('pressure', data2)] };
    case CONTROL_CHANGE:
      return getControlChangeContent(message);
    case PROGRAM_CHANGE:
      return { title: 'Program change', fields: [createNumberField('program', data1)] };
    case CHANNEL_PRESSURE:
      return { title: 'Channel aftertouch', fields: [createNumberField('pressure', data1)] };
    case PITCH_BEND: {
      const bend = data2 * 128 + data1 - PITCH_BEND_CENTER;
      return { title: 'Pitch bend', fields: [createNumberField('value', bend)] };
    }
    default:
      return { title: 'Unknown message', fields: [] };
  }
}

function formatBytes({ status, data1, data2 }: MidiMessage): string {
  const hasOneDataByte = [PROGRAM_CHANGE, CHANNEL_PRESSURE].includes(getMessageType(status));
  const bytes = hasOneDataByte ? [status, data1] : [status, data1, data2];
  return bytes.map((byte) => byte.toString(16).toUpperCase().padStart(2, '0')).join(' ');
}

interface MessageDescription {
  title: string;
  /** Such as "C2 · 127 · Ch 10". */
  summary: string;
  /** Such as "99 24 7F". */
  bytes: string;
  accessibilityLabel: string;
  isNoteOff: boolean;
}

export function describeMessage(message: MidiMessage): MessageDescription {
  const { title, fields: dataFields } = getContent(message);
  const channel = getChannel(message.status);
  const fields = [...dataFields, createField(`Ch ${channel}`, `channel ${channel}`)];
  const bytes = formatBytes(message);
  return {
    title,
    summary: fields.map(({ text }) => text).join(' · '),
    bytes,
    accessibilityLabel: [title, ...fields.map(({ spokenText }) => spokenText), bytes].join(', '),
    isNoteOff: getEffectiveType(message) === NOTE_OFF,
  };
}

/** Formats a time to the millisecond, such as "2.419" or, from one minute on, "1:02.419". */
export function formatMessageTime(timeSeconds: number): string {
  const timeMs = Math.round(timeSeconds * 1000);
  const minuteCount = Math.floor(timeMs / 60_000);
  if (minuteCount < 1) return (timeMs / 1000).toFixed(3);
  const seconds = ((timeMs % 60_000) / 1000).toFixed(3);
  return `${minuteCount}:${seconds.padStart(6, '0')}`;
}
