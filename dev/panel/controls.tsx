import { useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import { getErrorMessage, isApiError } from '../../src/api/apiError';
import { radii, spacing, themes, typography } from '../../src/theme';
import type { Observable } from '../fakes/Observable';

const { colors } = themes.dark;

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PanelRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

export function PanelText({ children }: PropsWithChildren) {
  return <Text style={styles.text}>{children}</Text>;
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  /** A rejection's message shows beside the button. */
  onPress(): unknown;
}

export function PanelButton({ label, isSelected = false, onPress }: PanelButtonProps) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handlePress() {
    setErrorMessage(null);
    try {
      await onPress();
    } catch (error) {
      setErrorMessage(isApiError(error) ? getErrorMessage(error) : String(error));
    }
  }

  return (
    <>
      <Pressable
        role="button"
        style={({ pressed }) => [styles.button, (pressed || isSelected) && styles.activeButton]}
        onPress={() => void handlePress()}>
        <Text style={styles.label}>{label}</Text>
      </Pressable>
      {errorMessage !== null && <Text style={[styles.text, styles.error]}>{errorMessage}</Text>}
    </>
  );
}

interface PanelSwitchProps {
  label: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

export function PanelSwitch({ label, value, onValueChange }: PanelSwitchProps) {
  return (
    <View style={[styles.row, styles.switchRow]}>
      <Text style={styles.label}>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onValueChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    backgroundColor: colors.surface,
    borderRadius: radii.banner,
    gap: spacing.sm,
    padding: spacing.md,
  },
  title: { ...typography.label, color: colors.textPrimary },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  switchRow: { justifyContent: 'space-between' },
  text: { ...typography.caption, color: colors.textSecondary },
  error: { color: colors.error },
  label: { ...typography.caption, color: colors.textPrimary },
  button: {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.surfaceMuted,
    borderRadius: radii.pill,
    borderWidth: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  activeButton: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
});
