import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';

/** Replaces the device list, the clock selector and the input picker in the plugin. */
export function HostSection() {
  return (
    <Section title="Supplied by the host">
      <Row icon="midi" title="Output" subtitle="Route Mutabeat to an instrument in your host." />
      <Row icon="loop" title="Clock" subtitle="Tempo, start and stop follow the host." />
      <Row icon="tap" title="Input" subtitle="Route a controller to Mutabeat in your host." />
    </Section>
  );
}
