import { createFakeServices } from '@/dev/fakes/fakeServices';
import { storeUserPresets } from '@/dev/fixtures/userPresets';

/** Returns fake services whose storage holds `{ mappingPresets, patternPresets }`. */
export function createServicesWithPresets(presets) {
  const services = createFakeServices();
  storeUserPresets(services.storage, presets);
  return services;
}

function readDocuments({ storage }, keyPrefix) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, json]) => JSON.parse(json));
}

export function readSavedMappings(services) {
  return readDocuments(services, 'mapping-preset:');
}

export function readSavedPatternPresets(services) {
  return readDocuments(services, 'pattern-preset:');
}
