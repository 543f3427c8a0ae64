import * as fc from 'fast-check';

import { buildSong } from '@/dev/fixtures/buildProject';
import { STEP_TICKS } from '@/test/engine';
import { playProject } from '@/test/playback';
import { projectSpecArbitrary } from '@/test/projectArbitraries';
import {
  createActionsArbitrary,
  PROJECT_ACTIONS,
  STRUCTURE_ACTIONS,
  SWING_ACTIONS,
  SWITCH_ACTIONS,
  TRANSPORT_ACTIONS,
} from '@/test/randomActions';
import { isNoteOff, isNoteOn, listSoundingNotes } from '@/test/sentEvents';

const PARAMETERS = { seed: 1, numRuns: 40 };
const MAX_ACTION_COUNT = 30;

/** Includes no pause at all, and pauses that end exactly on a step at tempo 120. */
const PAUSES_MS = [0, 1, 5, 40, 125, 125, 170, 250, 375, 500, 910];

function applyActions(player, actions, advanceTime = player.advanceTime) {
  for (const [actionName, value] of actions) {
    advanceTime(PAUSES_MS[value % PAUSES_MS.length]);
    PROJECT_ACTIONS[actionName](player, value);
  }
}

describe('any sequence of edits, switches, tempo changes and Stop', () => {
  const actionsArbitrary = createActionsArbitrary(PROJECT_ACTIONS, MAX_ACTION_COUNT);

  function recordSession(spec, actions) {
    const player = playProject(spec, 0);
    applyActions(player, actions);
    player.stop();
    return player.events;
  }

  it('releases every note exactly once', () => {
    fc.assert(
      fc.property(projectSpecArbitrary, actionsArbitrary, (spec, actions) => {
        const events = recordSession(spec, actions);

        expect(listSoundingNotes(events)).toEqual([]);
        expect(events.filter(isNoteOff)).toHaveLength(events.filter(isNoteOn).length);
      }),
      PARAMETERS,
    );
  });

  it('never decreases a timestamp', () => {
    fc.assert(
      fc.property(projectSpecArbitrary, actionsArbitrary, (spec, actions) => {
        const timestamps = recordSession(spec, actions).map((event) => event.timestampHostTicks);

        expect(timestamps).toEqual([...timestamps].sort((left, right) => left - right));
      }),
      PARAMETERS,
    );
  });

  it('sends the same events however often the buffer is replaced', () => {
    fc.assert(
      fc.property(projectSpecArbitrary, actionsArbitrary, (spec, actions) => {
        const player = playProject(spec, 0);

        applyActions(player, actions, (durationMs) => advanceWithRenders(player, durationMs));
        player.stop();

        expect(player.events).toEqual(recordSession(spec, actions));
      }),
      PARAMETERS,
    );
  });

  /** Replaces the buffer every 100 ms, with an edit that cannot be heard. */
  function advanceWithRenders(player, durationMs) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 100) {
      player.advanceTime(Math.min(remainingMs, 100));
      player.editProject((project) => (project.name = project.name === 'A' ? 'B' : 'A'));
    }
  }
});

describe('patterns whose velocities number their 5 steps', () => {
  const steps = [1, 2, 3, 4, 5, 6, 7, 8].map((velocity) => ({ on: true, velocity }));
  const spec = {
    patterns: Array(3).fill({ stepCount: 5, tracks: [{ steps }] }),
    song: buildSong([
      [2, 2],
      [3, 1],
    ]),
  };
  const gridPreservingArbitrary = createActionsArbitrary(
    { ...TRANSPORT_ACTIONS, ...SWITCH_ACTIONS, ...SWING_ACTIONS },
    MAX_ACTION_COUNT,
  );
  const structuralArbitrary = createActionsArbitrary(
    { ...TRANSPORT_ACTIONS, ...SWITCH_ACTIONS, ...STRUCTURE_ACTIONS },
    MAX_ACTION_COUNT,
  );

  function listStepNumbers({ events }) {
    return events.filter(isNoteOn).map(({ data2 }) => data2);
  }

  /** Returns, for each step, its hit count minus the number of times that the cursor passed it. */
  function listExcessHitCounts(player) {
    const passedCount = Math.ceil(player.services.transport.getPosition().cursorTick / STEP_TICKS);
    return [0, 1, 2, 3, 4].map((stepIndex) => {
      const hits = listStepNumbers(player).filter((stepNumber) => stepNumber === stepIndex + 1);
      return hits.length - Math.ceil((passedCount - stepIndex) / 5);
    });
  }

  it('repeat and miss no hit through switches, song edits, swing and tempo changes', () => {
    fc.assert(
      fc.property(fc.boolean(), gridPreservingArbitrary, (instantSwitch, actions) => {
        const player = playProject({ ...spec, instantSwitch }, 0);

        applyActions(player, actions);
        // Without swing, every step that the cursor has passed is also sent.
        player.editProject(({ patterns }) => patterns.forEach((pattern) => (pattern.swing = 50)));
        player.advanceTime(1000);

        expect(listExcessHitCounts(player)).toEqual([0, 0, 0, 0, 0]);
      }),
      PARAMETERS,
    );
  });

  it('follow each step with the next one or a new bar through structural edits', () => {
    fc.assert(
      fc.property(structuralArbitrary, (actions) => {
        const player = playProject(spec, 0);

        applyActions(player, actions);

        const completeBars = /12345678|1234567|123456|12345|1234|123|12/g;
        expect(listStepNumbers(player).join('').replace(completeBars, '|')).toMatch(/^\|*1?$/);
      }),
      PARAMETERS,
    );
  });
});
