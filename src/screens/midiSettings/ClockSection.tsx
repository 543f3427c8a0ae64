import { ContentRow, Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import type { Option } from '@/src/components/option';
import { PillGroup } from '@/src/components/PillGroup';
import type { ClockKind } from '@/src/project/options';
import { useMidiStore, useStandaloneServices } from '@/src/stores/appHooks';
import { usePlaybackStore } from '@/src/stores/projectHooks';

import {
  getClockHint,
  getLinkState,
  HOST_CLOCK_REASON,
  LINK_DISABLED_REASONS,
  LINK_LABELS,
} from './clockText';
import { useSelectClock } from './useSelectClock';

export function ClockSection() {
  const { link } = useStandaloneServices();
  const clockKind = usePlaybackStore((state) => state.clockKind);
  const selectClock = useSelectClock();
  const linkState = useMidiStore(getLinkState);
  const requestNetworkAccess = useMidiStore((state) => state.requestNetworkAccess);
  const linkDisabledReason = LINK_DISABLED_REASONS[linkState];
  const options: Option<ClockKind>[] = [
    { value: 'internal', label: 'Internal' },
    { value: 'host', label: 'Host', disabledReason: HOST_CLOCK_REASON },
    { value: 'link', label: 'Link', disabledReason: linkDisabledReason },
  ];

  async function showLinkSettings() {
    if (await requestNetworkAccess()) link.showSettings();
  }

  return (
    <Section title="Clock source" footer={getClockHint(clockKind, linkState)}>
      <ContentRow>
        <PillGroup
          label="Clock source"
          options={options}
          value={clockKind}
          onChange={selectClock}
        />
      </ContentRow>
      <Row
        title="Ableton Link"
        value={LINK_LABELS[linkState]}
        indicator="chevron"
        disabledReason={linkDisabledReason}
        onPress={() => void showLinkSettings()}
      />
    </Section>
  );
}
