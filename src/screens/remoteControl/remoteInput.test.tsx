import { act } from '@testing-library/react-native';

import { buildBinding, receiveMessages } from '@/test/midiInput';
import { advanceTime, renderProject } from '@/test/renderApp';
import { readSavedProject } from '@/test/userActions';

describe.each([
  ['the Sequencer', ''],
  ['Track settings', '/track?trackId=track-1-0'],
  ['Pattern settings', '/pattern?slot=1'],
  ['the Randomizer', '/randomizer?trackId=track-1-0'],
  ['Song', '/song'],
  ['Mapping presets', '/mappings'],
  ['the Preset library', '/presets?slot=1'],
  ['MIDI & clock', '/midi'],
  ['remote learn', '/remote?action=muteTrack'],
  ['the monitor of sent messages', '/monitor'],
])('on %s', (_screenName, route) => {
  const spec = { remoteBindings: [buildBinding()] };

  it('fires a binding', async () => {
    const { services } = await renderProject(spec, { route });

    act(() => receiveMessages(services, 'B0 14 7F', 'B0 14 00'));

    expect((await readSavedProject(services)).patterns[0].tracks[0].muted).toBe(true);
  });

  it('renders nothing for 3,000 unbound messages', async () => {
    const onRender = jest.fn();
    const { services } = await renderProject(spec, { route, onRender });
    await advanceTime(1000);
    onRender.mockClear();

    act(() =>
      receiveMessages(services, ...Array(1000).fill(['B0 01 40', '90 3C 64', 'E0 00 50']).flat()),
    );
    await advanceTime(1000);

    expect(onRender).not.toHaveBeenCalled();
  });
});
