export { MidiMonitorScreen as default } from '@/src/screens/midiMonitor/MidiMonitorScreen';
