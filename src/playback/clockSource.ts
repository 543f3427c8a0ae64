import type { ClockKind } from '@/src/project/options';
import type { LinkService } from '@/src/services/network';
import type { ClockPosition, PositionSource, Transport } from '@/src/services/timing';

interface ClockControls extends Pick<Transport, 'start' | 'stop' | 'setTempo' | 'setQuantum'> {
  /** Makes this the clock that drives playback, proposing the project's `tempo`. */
  activateClock: (tempo: number) => void;
}

export interface ClockSource extends PositionSource {
  kind: ClockKind;
  /** `null` when a host owns the transport and the tempo. */
  controls: ClockControls | null;
  /** Returns the ticks at which the next run is likely to start. */
  predictJumpTicks: (position: ClockPosition) => number[];
}

function createTransportClock(
  kind: ClockKind,
  transport: Transport,
  activateClock: ClockControls['activateClock'],
): ClockSource {
  const { getPosition, requestPositionUpdate, onPositionUpdate } = transport;
  const { start, stop, setTempo, setQuantum } = transport;
  return {
    kind,
    getPosition,
    requestPositionUpdate,
    onPositionUpdate,
    controls: { activateClock, start, stop, setTempo, setQuantum },
    predictJumpTicks: ({ isPlaying }) => (isPlaying ? [] : [0]),
  };
}

export function createInternalClock(transport: Transport): ClockSource {
  return createTransportClock('internal', transport, (tempo) => {
    transport.selectTimeline('internal');
    transport.setTempo(tempo);
  });
}

/** Activating this clock never changes the tempo of a session that has peers. */
export function createLinkClock(transport: Transport, link: LinkService): ClockSource {
  return createTransportClock('link', transport, (tempo) => {
    transport.selectTimeline('link');
    if (link.getStatus() !== 'connected') transport.setTempo(tempo);
  });
}

export function createHostClock(host: PositionSource): ClockSource {
  const { getPosition, requestPositionUpdate, onPositionUpdate } = host;
  return {
    kind: 'host',
    getPosition,
    requestPositionUpdate,
    onPositionUpdate,
    controls: null,
    predictJumpTicks: ({ isPlaying, runStartTick, cursorTick }) => [
      ...new Set(isPlaying ? [0, runStartTick] : [0, runStartTick, cursorTick]),
    ],
  };
}
