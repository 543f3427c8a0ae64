import { MappingDetailScreen } from '@/src/screens/mappingDetail/MappingDetailScreen';
import { MappingListScreen } from '@/src/screens/mappingList/MappingListScreen';
import { MidiMonitorScreen } from '@/src/screens/midiMonitor/MidiMonitorScreen';
import { MidiSettingsScreen } from '@/src/screens/midiSettings/MidiSettingsScreen';
import { PatternSettingsScreen } from '@/src/screens/patternSettings/PatternSettingsScreen';
import { PresetLibraryScreen } from '@/src/screens/presetLibrary/PresetLibraryScreen';
import { RandomizerScreen } from '@/src/screens/randomizer/RandomizerScreen';
import { RemoteControlScreen } from '@/src/screens/remoteControl/RemoteControlScreen';
import { SongScreen } from '@/src/screens/song/SongScreen';
import { TrackSettingsScreen } from '@/src/screens/trackSettings/TrackSettingsScreen';

import type { Destination } from './navigation';

/** The plugin's counterpart of the routes in `app/`. */
export function DestinationScreen({ destination }: { destination: Destination }) {
  switch (destination.screen) {
    case 'track':
      return <TrackSettingsScreen trackId={destination.trackId} />;
    case 'pattern':
      return <PatternSettingsScreen slot={destination.slot} />;
    case 'randomizer':
      return <RandomizerScreen trackId={destination.trackId} />;
    case 'song':
      return <SongScreen />;
    case 'mappings':
      return <MappingListScreen />;
    case 'mapping':
      return <MappingDetailScreen presetId={destination.presetId} />;
    case 'presets':
      return <PresetLibraryScreen slot={destination.slot} />;
    case 'midi':
      return <MidiSettingsScreen />;
    case 'remote':
      return <RemoteControlScreen action={destination.action} />;
    case 'monitor':
      return <MidiMonitorScreen />;
  }
}
