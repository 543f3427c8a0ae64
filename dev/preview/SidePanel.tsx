import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, Switch, Text, View } from 'react-native';

export const PANEL_COLORS = {
  background: '#1C1C1E',
  control: '#343437',
  text: '#FFFFFF',
  secondaryText: '#A5A5AC',
  accent: '#0A6FDB',
};

/** The card beside the phone. It is outside the app, so it uses none of the app's controls. */
export function SidePanel({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View role="complementary" aria-label={title} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text style={styles.title}>{title}</Text>
        {children}
      </ScrollView>
    </View>
  );
}

interface PanelSectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
}

export function PanelSection({ title, hint, children }: PanelSectionProps) {
  return (
    <View style={styles.section}>
      <Text style={styles.sectionTitle}>{title}</Text>
      {children}
      {hint !== undefined && <Text style={styles.hint}>{hint}</Text>}
    </View>
  );
}

interface PanelButtonRowProps {
  buttons: { label: string; onPress: () => void }[];
  isDisabled?: boolean;
}

export function PanelButtonRow({ buttons, isDisabled = false }: PanelButtonRowProps) {
  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {buttons.map(({ label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          disabled={isDisabled}
          onPress={onPress}
          style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
        >
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

interface PanelSwitchProps {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function PanelSwitch({ label, value, isDisabled = false, onChange }: PanelSwitchProps) {
  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      <Text style={styles.label}>{label}</Text>
      <Switch aria-label={label} value={value} disabled={isDisabled} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: 300,
    maxHeight: '100%',
    borderRadius: 24,
    overflow: 'hidden',
    backgroundColor: PANEL_COLORS.background,
  },
  content: { padding: 20, gap: 20 },
  title: { fontSize: 17, fontWeight: '600', color: PANEL_COLORS.text },
  section: { gap: 8 },
  sectionTitle: {
    fontSize: 11,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: PANEL_COLORS.secondaryText,
  },
  hint: { fontSize: 12, color: PANEL_COLORS.secondaryText },
  row: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  label: { fontSize: 13, color: PANEL_COLORS.text },
  button: {
    flex: 1,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.control,
  },
  pressedButton: { backgroundColor: PANEL_COLORS.accent },
  disabled: { opacity: 0.4 },
});
