import type { AppLifecycle } from '../device';

/** The time that the system may take to show its prompt after refusing a probe. */
const PROMPT_DELAY_MS = 700;

/**
 * Resolves with the user's decision. The system's prompt makes the app inactive, and a probe's
 * result means nothing until the prompt has been answered.
 */
export async function requestLocalNetworkAccess(
  probeNetwork: () => Promise<boolean>,
  lifecycle: AppLifecycle,
): Promise<'granted' | 'denied'> {
  const promptAnswers: Promise<void>[] = [];
  const unsubscribe = lifecycle.onBackground(() =>
    promptAnswers.push(waitForForeground(lifecycle)),
  );
  let isAllowed = await probeNetwork();
  if (!isAllowed) await new Promise((resolve) => setTimeout(resolve, PROMPT_DELAY_MS));
  unsubscribe();

  if (promptAnswers.length > 0) {
    await Promise.all(promptAnswers);
    isAllowed = await probeNetwork();
  }
  return isAllowed ? 'granted' : 'denied';
}

function waitForForeground(lifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.onForeground(() => {
      unsubscribe();
      resolve();
    });
  });
}
