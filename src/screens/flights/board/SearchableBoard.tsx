import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../../components';
import { spacing } from '../../../theme';
import { FlightBoard, type FlightBoardProps } from './FlightBoard';

interface SearchableBoardProps extends Omit<
  FlightBoardProps,
  'searchText' | 'isTyping' | 'onClearSearch'
> {
  /** Pinned between the search field and the list. */
  banner: ReactNode;
}

/** Owns the typed text, so that a keystroke re-renders nothing above the search field. */
export function SearchableBoard({ banner, ...props }: SearchableBoardProps) {
  const [typedText, setTypedText] = useState('');
  // The field echoes each key before the list renders its result.
  const searchText = useDeferredValue(typedText.trim());
  const [isTyping, setIsTyping] = useState(false);
  const clearSearch = useCallback(() => setTypedText(''), []);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Search flights"
          placeholder="Flight number, airline or city"
          value={typedText}
          onChangeText={setTypedText}
          onFocusChange={setIsTyping}
        />
        {banner}
      </View>
      <FlightBoard
        searchText={searchText}
        isTyping={isTyping}
        onClearSearch={clearSearch}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
});
