import { spawnSync } from 'node:child_process';

function runRender(...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/render.ts', ...args], {
    encoding: 'utf8',
  });
}

it('prints one event per line, timed from the first step', () => {
  const { stdout } = runRender('docs/example-project.json', '--beats', '0.5');

  expect(stdout.trim().split('\n')).toEqual([
    '{"status":153,"data1":36,"data2":120,"timestampHostTicks":0}',
    '{"status":137,"data1":36,"data2":0,"timestampHostTicks":123934426}',
  ]);
});

it('fails and names a file that is not a project', () => {
  expect(runRender('app.json', '--beats', '1')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('app.json is not a valid project'),
  });
});
