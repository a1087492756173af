import { useEffect, useState } from 'react';
import { Button, DevSettings, Modal, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { themes } from '../../src/theme';
import type { DevContextValue } from '../devContext';
import { DevPanel } from '../panel/DevPanel';

/** Opens from React Native's Dev Menu. */
export function DevPanelModal({ devContext }: { devContext: DevContextValue }) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  useEffect(() => DevSettings.addMenuItem('Godwit dev panel', () => setIsOpen(true)), []);

  return (
    <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={closePanel}>
      <SafeAreaView style={styles.container}>
        <Button title="Close" onPress={closePanel} />
        <DevPanel devContext={devContext} />
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: themes.dark.colors.background, flex: 1 },
});
