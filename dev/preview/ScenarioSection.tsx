import type { CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRequestedScenarioName, listScenarioNames } from './loadScenario';
import { PANEL_COLORS, PanelSection } from './SidePanel';

const LINK_STYLE: CSSProperties = {
  padding: '5px 9px',
  borderRadius: 8,
  font: '12px -apple-system, BlinkMacSystemFont, "Segoe UI", Arial, sans-serif',
  color: PANEL_COLORS.text,
  textDecoration: 'none',
};

function ScenarioLink({ name }: { name: string }) {
  const isCurrent = name === getRequestedScenarioName();
  const background = isCurrent ? PANEL_COLORS.accent : PANEL_COLORS.control;
  return (
    <a href={`/?scenario=${name}`} aria-current={isCurrent} style={{ ...LINK_STYLE, background }}>
      {name}
    </a>
  );
}

export function ScenarioSection() {
  return (
    <PanelSection title="Scenarios">
      <View style={styles.links}>
        {listScenarioNames().map((name) => (
          <ScenarioLink key={name} name={name} />
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
