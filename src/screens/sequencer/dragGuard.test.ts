import { createDragGuard } from './dragGuard';

jest.useFakeTimers();

function createGuardAfterDrag() {
  const guard = createDragGuard();
  guard.startDrag();
  guard.endDrag();
  return guard;
}

it('suppresses the press that the release of a drag reports', () => {
  expect(createGuardAfterDrag().isPressSuppressed()).toBe(true);
});

it('allows a later press', () => {
  const guard = createGuardAfterDrag();

  jest.advanceTimersByTime(100);

  expect(guard.isPressSuppressed()).toBe(false);
});

it('keeps suppressing during a drag that directly follows another', () => {
  const guard = createGuardAfterDrag();

  guard.startDrag();
  jest.advanceTimersByTime(100);

  expect(guard.isPressSuppressed()).toBe(true);
});
