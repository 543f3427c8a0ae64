import { BUNDLED_MAPPINGS } from './bundledMappings';
import { parseMappingFile } from './parseMappingFile';
import { getMappingFileName, serializeMappingFile } from './serializeMappingFile';

it('writes only the version, the name and the slots', () => {
  const slots = [{ label: 'Kick', note: 36 }];

  const text = serializeMappingFile({ id: 'kit', name: 'Kit', defaultChannel: 5, slots });

  expect(JSON.parse(text)).toEqual({ version: 1, name: 'Kit', slots });
});

it.each(BUNDLED_MAPPINGS)('round-trips $name', ({ name, slots }) => {
  const bytes = Buffer.from(serializeMappingFile({ name, slots }));

  expect(parseMappingFile(bytes)).toEqual({ name, slots });
});

it.each([
  ['Roland TR-8S (2)', 'Roland TR-8S (2).json'],
  ['Tanzbär ドラム ढोल', 'Tanzbär ドラム ढोल.json'],
  ['Bilbao / Recife', 'Bilbao Recife.json'],
  ['Model:Samples', 'Model Samples.json'],
  ['../../Kit', 'Kit.json'],
  ['.hidden', 'hidden.json'],
  ['100% "Kit" #1?', '100 Kit 1.json'],
  ['A\\B\nC\0', 'A B C.json'],
  ['..', 'Mapping preset.json'],
  ['❤️🥁', 'Mapping preset.json'],
])('names the file of %j %j', (presetName, expected) => {
  expect(getMappingFileName(presetName)).toBe(expected);
});
