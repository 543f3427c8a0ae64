import { buildProject } from '@/dev/fixtures/buildProject';

import { findMappedChannel, getTestChannel, setMappedChannel } from './mappedChannels';

it.each([
  [[{ channel: 3 }, { channel: 3 }], 3],
  [[{ channel: 3 }, { channel: 4, noteMode: 'fixed' }], 3],
  [[{ channel: 3 }, { channel: 4 }], null],
  [[{ channel: 3, noteMode: 'scale' }], null],
])('finds the mapped channel of %j to be %j', (tracks, expected) => {
  expect(findMappedChannel(buildProject({ tracks }))).toBe(expected);
});

it('sets the channel of the mapped tracks alone, in every pattern', () => {
  const project = buildProject({
    patterns: [{ tracks: [{}, { noteMode: 'fixed' }] }, { tracks: [{ noteMode: 'scale' }, {}] }],
  });

  setMappedChannel(project, 5);

  expect(project.patterns).toMatchObject([
    { tracks: [{ channel: 5 }, { channel: 10 }] },
    { tracks: [{ channel: 10 }, { channel: 5 }] },
  ]);
});

it.each([
  { id: 'active', defaultChannel: 5, noteMode: 'mapping', expected: 3 },
  { id: 'active', defaultChannel: 5, noteMode: 'fixed', expected: 5 },
  { id: 'inactive', defaultChannel: 5, noteMode: 'mapping', expected: 5 },
  { id: 'inactive', defaultChannel: null, noteMode: 'mapping', expected: 3 },
  { id: 'inactive', defaultChannel: null, noteMode: 'fixed', expected: 10 },
])(
  'tests an $id preset with default $defaultChannel and a $noteMode track on channel $expected',
  ({ id, defaultChannel, noteMode, expected }) => {
    const project = buildProject({ activeMappingId: 'active', tracks: [{ noteMode, channel: 3 }] });

    expect(getTestChannel(project, { id, defaultChannel })).toBe(expected);
  },
);
