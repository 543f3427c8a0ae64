export { MidiSettingsScreen as default } from '@/src/screens/midiSettings/MidiSettingsScreen';
