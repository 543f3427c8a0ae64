import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { MAX_MAPPING_SLOT_COUNT } from '@/src/project/limits';
import { getPattern } from '@/src/project/lookup';

import { BREAKBEAT, HOUSE, SEVEN_EIGHT, TWO_STEP } from '../fixtures/demoPatterns';
import { buildDemoProject, buildLargestProject } from '../fixtures/demoProjects';
import { CONNECTED_MIDI_SETTINGS } from '../fixtures/initialState';
import { buildPatternPreset, storeUserPresets, STUDIO_RACK } from '../fixtures/userPresets';
import { createPreview } from '../preview/createPreview';

const LARGEST_MAPPING: MappingPreset = {
  id: 'largest',
  name: 'Warehouse Weekender Modular Drums, Row 2',
  defaultChannel: null,
  setupHint: null,
  slots: Array.from({ length: MAX_MAPPING_SLOT_COUNT }, (_, slotIndex) => ({
    label: `Modular Percussion Voice Left Channel ${slotIndex + 10}`,
    note: 112 + slotIndex,
  })),
};

/** User mapping presets and pattern presets. Of each kind, one is at every limit and one damaged. */
export default function createScenario() {
  return createPreview({
    projects: [buildDemoProject()],
    midiSettings: CONNECTED_MIDI_SETTINGS,
    initialPath: '/project/demo/mappings',
    configure({ storage }) {
      storeUserPresets(storage, {
        mappingPresets: [STUDIO_RACK, LARGEST_MAPPING],
        patternPresets: [
          buildPatternPreset('Two-step', TWO_STEP),
          buildPatternPreset('Four on the Floor', HOUSE),
          buildPatternPreset('Rolling Break', BREAKBEAT),
          buildPatternPreset('Seven Eight', SEVEN_EIGHT),
          buildPatternPreset(
            'Warehouse Weekender Closing Roll, Take 2',
            getPattern(buildLargestProject(), 1),
          ),
        ],
      });
      storage.values.set('mapping-preset:damaged', '{"version":1}');
      storage.values.set('pattern-preset:damaged', '{"version":1}');
    },
  });
}
