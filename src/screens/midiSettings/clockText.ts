import type { ClockKind } from '@/src/project/options';
import { NETWORK_DENIED_REASON } from '@/src/screens/shared/midiLabels';
import type { LinkStatus } from '@/src/services/network';
import type { MidiState } from '@/src/stores/midiStore';

type LinkState = LinkStatus | 'denied';

export const HOST_CLOCK_REASON = 'Host timing is used when the app runs as a plugin.';
const LINK_UNAVAILABLE_REASON = 'This version of Mutabeat doesn’t include Ableton Link.';

export const LINK_LABELS: Record<LinkState, string> = {
  unavailable: 'Unavailable',
  denied: 'No network access',
  disabled: 'Off',
  enabled: 'No peers',
  connected: 'Connected',
};

export const LINK_DISABLED_REASONS: Partial<Record<LinkState, string>> = {
  unavailable: LINK_UNAVAILABLE_REASON,
  denied: NETWORK_DENIED_REASON,
};

const LINK_CLOCK_HINTS: Partial<Record<LinkState, string>> = {
  denied: 'Without network access, Mutabeat keeps its own tempo.',
  disabled: 'Link is off, so Mutabeat keeps its own tempo. Tap Ableton Link to turn it on.',
  enabled: 'Mutabeat keeps its tempo until another Link app or device joins on this network.',
  connected: 'The tempo is shared with the Link session, and Play waits for its next bar.',
};

/** Denied access overrides Link's own status, unless the build has no Link to grant access to. */
export function getLinkState({ linkStatus, networkAccess }: MidiState): LinkState {
  return networkAccess === 'denied' && linkStatus !== 'unavailable' ? 'denied' : linkStatus;
}

export function getClockHint(clockKind: ClockKind, linkState: LinkState): string | undefined {
  if (clockKind === 'link') return LINK_CLOCK_HINTS[linkState];
  if (linkState === 'connected') return 'Choose Link to play in time with the session.';
  if (linkState === 'unavailable') return `${HOST_CLOCK_REASON} ${LINK_UNAVAILABLE_REASON}`;
  return HOST_CLOCK_REASON;
}
