import { addon, createBridge, takeOutputRecords } from '@/dev/core/addon';
import { createEmitter } from '@/dev/fakes/emitter';
import { createFakePluginServices } from '@/dev/fakes/fakePluginServices';
import { buildProject } from '@/dev/fixtures/buildProject';
import { getRandomFraction } from '@/src/mutation/random';
import { packMessage } from '@/src/services/native/coreEncoding';
import { createCoreServices, createPositionSource } from '@/src/services/native/coreServices';
import { createPluginStores } from '@/src/stores/pluginStores';

import { isNoteOn } from '../sentEvents';

/** How long a position update takes to reach JavaScript during real-time rendering. */
const UPDATE_LATENCY_SECONDS = 0.01;

export const HOST_FORMATS = [44_100, 48_000, 96_000].flatMap((sampleRate) =>
  [32, 470, 4096].map((blockSize) => ({ sampleRate, blockSize })),
);

/** An AUv3 host that drives the real C++ `HostPlayer` and the real stores, block by block. */
export function createSimulatedHost(
  state,
  { sampleRate = 48_000, blockSize = 512, jitterSamples = 0, isOffline = false } = {},
) {
  const bridge = createBridge(addon.createHostPlayer);
  const positionUpdates = createEmitter();
  const fakes = createFakePluginServices(state);
  const stores = createPluginStores({
    ...fakes,
    ...createCoreServices(bridge),
    hostClock: { ...createPositionSource(bridge), onPositionUpdate: positionUpdates.subscribe },
  });
  const transport = {
    isMoving: false,
    tempo: 120,
    beat: 0,
    isCycling: false,
    cycleStartBeat: 0,
    cycleEndBeat: 0,
  };
  const events = [];
  let sampleTime = 0;
  let startSampleTime = 0;
  let updateDueSampleTime = Infinity;

  bridge.addListener('onPositionUpdate', () => {
    if (isOffline) {
      // An offline block waits for JavaScript, which here shares its thread and so must run now.
      positionUpdates.emit();
    } else {
      const arrivalSampleTime = sampleTime + UPDATE_LATENCY_SECONDS * sampleRate;
      updateDueSampleTime = Math.min(updateDueSampleTime, arrivalSampleTime);
    }
  });

  function renderBlock(frameCount) {
    const beatsPerSample = transport.tempo / 60 / sampleRate;
    const jitterBeats = (2 * getRandomFraction(7, sampleTime) - 1) * jitterSamples * beatsPerSample;
    bridge.render({
      ...transport,
      beat: transport.beat + jitterBeats,
      sampleTime,
      sampleRate,
      frameCount,
      isOffline,
    });
    for (const { message, timestamp: sampleOffset } of takeOutputRecords(bridge)) {
      const sample = sampleTime + sampleOffset - startSampleTime;
      events.push({ ...message, sample, isInsideBlock: sampleOffset < frameCount });
    }

    sampleTime += frameCount;
    if (transport.isMoving) advanceBeat(frameCount * beatsPerSample);
    if (sampleTime >= updateDueSampleTime) {
      updateDueSampleTime = Infinity;
      positionUpdates.emit();
    }
  }

  function advanceBeat(beatCount) {
    const { beat, isCycling, cycleStartBeat, cycleEndBeat } = transport;
    const isWrap = isCycling && beat < cycleEndBeat && beat + beatCount >= cycleEndBeat;
    transport.beat += beatCount - (isWrap ? cycleEndBeat - cycleStartBeat : 0);
  }

  /** Renders the duration of `beatCount` beats. The last block is shortened to fit. */
  function renderBeats(beatCount) {
    const endSampleTime = sampleTime + Math.round((beatCount * 60 * sampleRate) / transport.tempo);
    while (sampleTime < endSampleTime) renderBlock(Math.min(blockSize, endSampleTime - sampleTime));
  }

  /** Applies `settings`, renders half a beat while stopped, as a host would, and starts. */
  function start(settings = {}) {
    Object.assign(transport, settings, { isMoving: false });
    renderBeats(0.5);
    transport.isMoving = true;
    startSampleTime = sampleTime;
  }

  return {
    stores,
    hostDocument: fakes.hostDocument,
    transport,
    events,
    start,
    renderBeats,
    getProjectStores: () => stores.documentStore.getState().projectStores,
    sendInput: (message) => bridge.receiveMessage(packMessage(message)),
    /** Returns each note-on as `[note, whole milliseconds since the start]`. */
    listHits: () =>
      events
        .filter(isNoteOn)
        .map(({ data1, sample }) => [data1, Math.round((1000 * sample) / sampleRate)]),
  };
}

export function createHostWithProject(projectSpec, options = {}) {
  return createSimulatedHost(JSON.stringify(buildProject(projectSpec)), options);
}
