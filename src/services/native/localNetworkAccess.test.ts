import { createFakeLifecycle } from '@/dev/fakes/fakeDevice';

import { requestLocalNetworkAccess } from './localNetworkAccess';

jest.useFakeTimers();

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps a probe result of %s to %s when no prompt appears', async (isAllowed, expected) => {
  const decision = requestLocalNetworkAccess(async () => isAllowed, createFakeLifecycle());

  await jest.runAllTimersAsync();

  expect(await decision).toBe(expected);
});

it('waits for the answer to a prompt that appears after a refused probe', async () => {
  const lifecycle = createFakeLifecycle();
  const probeNetwork = jest.fn().mockResolvedValue(false);
  const decision = requestLocalNetworkAccess(probeNetwork, lifecycle);
  await jest.advanceTimersByTimeAsync(300);
  lifecycle.enterBackground();
  await jest.advanceTimersByTimeAsync(10_000);

  probeNetwork.mockResolvedValue(true);
  lifecycle.enterForeground();

  expect(await decision).toBe('granted');
});
