import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

type SetOpenSheetCount = (update: (count: number) => number) => void;

const OpenSheetCountContext = createContext<SetOpenSheetCount | null>(null);

/** Hides the host's other content from TalkBack, which ignores `aria-modal`, while `isOpen`. */
export function useHiddenBackground(isOpen: boolean) {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetCount?.(count => count + 1);
    return () => setOpenSheetCount?.(count => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

/** Renders every `Sheet` in `children` above them. Sheets see only the contexts around the host. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <View style={styles.fill}>
        <PortalProvider>
          <View
            collapsable={false}
            importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.fill}>
            {children}
          </View>
        </PortalProvider>
      </View>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
