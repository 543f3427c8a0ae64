import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { parseProject } from '@/src/project/parseProject';

import { createFakeServices } from './fakes/fakeServices';
import { LOOK_AHEAD_NS } from './fakes/simulatedCore';
import { openProject } from './fixtures/openProject';

const USAGE = 'usage: npm run render -- <project.json> --beats N [--seed S]';

const argumentsSchema = z.object({
  projectPath: z.string(),
  beats: z.coerce.number().positive(),
  seed: z.coerce.number().pipe(z.uint32()).default(0),
});

function renderProject(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { beats: { type: 'string' }, seed: { type: 'string' } },
  });
  const options = argumentsSchema.safeParse({ ...values, projectPath: positionals[0] });
  if (!options.success) throw new Error(`${z.prettifyError(options.error)}\n${USAGE}`);
  const { projectPath, beats, seed } = options.data;

  const result = parseProject(
    new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', projectPath))),
  );
  if (!result.success) throw new Error(`${projectPath} is not a valid project:\n${result.detail}`);

  const services = createFakeServices();
  services.random.createSeed = () => seed;
  services.core.onSend((event) => {
    const timestampHostTicks = event.timestampHostTicks - LOOK_AHEAD_NS;
    console.log(JSON.stringify({ ...event, timestampHostTicks }));
  });

  const { play, stop } = openProject(result.project, services).playbackStore.getState();
  play();
  services.core.advanceTime((beats * 60_000) / result.project.tempo);
  stop();
}

// A reader such as `head` may close the pipe before the last event.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  renderProject();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
