import { BUNDLED_MAPPINGS, type BundledMapping } from '@/src/mapping/bundledMappings';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { matchesQuery } from '@/src/screens/shared/textFormat';

export interface MappingSection {
  key: string;
  title: string;
  data: MappingPreset[];
}

const CATEGORIES: { key: BundledMapping['category']; title: string }[] = [
  { key: 'standard', title: 'Standard' },
  { key: 'hardware', title: 'Hardware' },
  { key: 'software', title: 'Apps and plugins' },
];

const SORTED_BUNDLED_MAPPINGS = [...BUNDLED_MAPPINGS].sort((left, right) =>
  left.name.localeCompare(right.name),
);

/** Groups the presets whose name or maker matches `query`, and omits the empty groups. */
export function listMappingSections(
  userPresets: readonly MappingPreset[],
  query: string,
): MappingSection[] {
  const userMatches = userPresets.filter(({ name }) => matchesQuery(name, query));
  const bundledMatches = SORTED_BUNDLED_MAPPINGS.filter(({ name, maker }) =>
    matchesQuery(`${name} ${maker}`, query),
  );
  const sections = [
    { key: 'user', title: 'My presets', data: userMatches },
    ...CATEGORIES.map(({ key, title }) => ({
      key,
      title,
      data: bundledMatches.filter(({ category }) => category === key),
    })),
  ];
  return sections.filter(({ data }) => data.length > 0);
}
