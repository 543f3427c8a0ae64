import { formatEvents, isNoteOn, recordEvents } from '../test/sentEvents';

import { getControl, tapButton } from './userActions';

/** `pauseAt` rejects a past time, so it is given one that a slow machine cannot reach first. */
const PAUSE_DELAY_MS = 30_000;

/** Longer than the dispatcher's look-ahead and shorter than a step. */
const STOP_MARGIN_MS = 50;

/** Opens `path` on a clock that runs in real time until `recordPlayback` takes control of it. */
export async function openApp(page, path) {
  await page.clock.install();
  await page.goto(path);
}

/** Stops the page's clock once `nextControl` can be tapped. */
export async function pauseClock(nextControl) {
  const page = nextControl.page();
  await nextControl.hover({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
}

/**
 * Plays exactly the steps that start within `durationMs`, at any machine speed, and returns the
 * events at the MIDI output. Requires a page that `openApp` has opened.
 */
export async function recordPlayback(
  page,
  durationMs,
  buttonNames = { play: 'Play', stop: 'Stop' },
) {
  const core = await page.evaluateHandle(() => window.fakes.core);
  const events = await core.evaluateHandle(recordEvents);
  await pauseClock(getControl(page, 'button', buttonNames.play));

  await tapButton(page, buttonNames.play);
  await page.clock.runFor(durationMs - STOP_MARGIN_MS);
  await tapButton(page, buttonNames.stop);
  // The dispatcher releases the sounding notes in its next pass.
  await page.clock.runFor(STOP_MARGIN_MS);

  await page.clock.resume();
  return events.jsonValue();
}

/** Returns the bytes of each note-on, such as "99 24 64". */
export function formatNoteOns(events) {
  return formatEvents(events.filter(isNoteOn));
}
