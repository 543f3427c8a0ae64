import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { advanceTime, renderProject } from '@/test/renderApp';
import { pressButton, pressControl, readSavedProject } from '@/test/userActions';

const NETWORK_CONTROLS = [
  ['checkbox', /^Network session/],
  ['radio', 'Clock source, Link'],
  ['button', /^Ableton Link/],
];

/** Link's settings view is a mock in which the user changes nothing. */
async function renderSettings({ linkStatus = 'disabled', decision = 'granted', ...spec } = {}) {
  const services = createFakeServices();
  services.link.setStatus(linkStatus);
  services.link.showSettings = jest.fn();
  services.localNetwork.setDecision(decision);
  await renderProject(spec, { route: '/midi', services });
  return services;
}

function selectClock(label) {
  return pressControl('radio', `Clock source, ${label}`);
}

describe('clock source', () => {
  it.each([
    ['internal', 'Link', 'link'],
    ['link', 'Internal', 'internal'],
  ])('saves a change from %s to %s', async (clockSource, label, expectedSource) => {
    const services = await renderSettings({ clockSource });

    await selectClock(label);

    expect(await readSavedProject(services)).toMatchObject({ clockSource: expectedSource });
  });

  it.each([
    ['Host', /runs as a plugin/],
    ['Link', /doesn’t include Ableton Link/],
  ])('explains why %s is disabled in a build without Link', async (label, expectedReason) => {
    await renderSettings({ linkStatus: 'unavailable' });

    await selectClock(label);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedReason);
  });
});

describe('Link', () => {
  it.each([
    ['unavailable', 'Ableton Link, Unavailable'],
    ['disabled', 'Ableton Link, Off'],
    ['enabled', 'Ableton Link, No peers'],
    ['connected', 'Ableton Link, Connected'],
  ])('shows the status %s as "%s"', async (linkStatus, name) => {
    await renderSettings({ linkStatus });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('opens its settings from the row', async () => {
    const { link } = await renderSettings();

    await pressButton('Ableton Link, Off');

    expect(link.showSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['disabled', 1],
    ['enabled', 0],
  ])('when chosen while %s opens its settings %d times', async (linkStatus, expectedCount) => {
    const { link } = await renderSettings({ linkStatus });

    await selectClock('Link');

    expect(link.showSettings).toHaveBeenCalledTimes(expectedCount);
  });

  it('says how to turn it on when the user leaves it off', async () => {
    await renderSettings();

    await selectClock('Link');

    expect(screen.getByText(/Tap Ableton Link to turn it on/)).toBeOnTheScreen();
  });

  it('says that the internal clock has taken over when the session drops', async () => {
    const { link } = await renderSettings({ linkStatus: 'connected', clockSource: 'link' });

    act(() => link.setStatus('enabled'));

    expect(screen.getByRole('alert')).toHaveTextContent(/internal clock has taken over/);
  });

  it('is not chosen when access is granted after the user has left the screen', async () => {
    const services = await renderSettings();
    services.localNetwork.requestAccess = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, 'granted'));
    await selectClock('Link');

    await pressButton('Back');
    await advanceTime(1000);

    expect(await readSavedProject(services)).toMatchObject({ clockSource: 'internal' });
  });
});

describe('denied local-network access', () => {
  async function denyAccess() {
    const services = await renderSettings({ decision: 'denied' });
    await selectClock('Link');
    return services;
  }

  it('keeps the internal clock', async () => {
    await denyAccess();

    expect(screen.getByRole('radio', { name: 'Clock source, Internal' })).toBeChecked();
  });

  it.each(NETWORK_CONTROLS)('disables the %s %s', async (role, name) => {
    await denyAccess();

    expect(screen.getByRole(role, { name })).toBeDisabled();
  });

  it('disables the network input', async () => {
    await denyAccess();

    await pressButton('Input, Launch Control');

    expect(screen.getByRole('radio', { name: /^Network session/ })).toBeDisabled();
  });

  it('offers a way to Settings', async () => {
    const { localNetwork } = await denyAccess();

    await pressButton('Settings');

    expect(localNetwork.openSettingsCount).toBe(1);
  });

  it.each(NETWORK_CONTROLS)('enables the %s %s on return with access', async (role, name) => {
    const { lifecycle, localNetwork } = await denyAccess();

    localNetwork.setDecision('granted');
    await act(async () => lifecycle.enterForeground());

    expect(screen.getByRole(role, { name })).toBeEnabled();
  });
});
