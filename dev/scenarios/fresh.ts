import { createDeviceServices } from '@/src/services/native/deviceServices';

import { createPreview } from '../preview/createPreview';

/** The default: a fresh install whose storage survives a reload. */
export default function createScenario() {
  return createPreview({ storage: createDeviceServices().storage });
}
