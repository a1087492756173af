import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../../components';
import { spacing, useIsLargeTextLayout } from '../../../theme';
import { FlightBoard, type FlightBoardProps } from './FlightBoard';

type SearchableBoardProps = Omit<FlightBoardProps, 'searchText' | 'isTyping' | 'onClearSearch'>;

/** Owns the typed text, so that a keystroke re-renders nothing above the search field. */
export function SearchableBoard({ banner, ...props }: SearchableBoardProps) {
  const [typedText, setTypedText] = useState('');
  // The field echoes each key before the list renders its result.
  const searchText = useDeferredValue(typedText.trim());
  const [isTyping, setIsTyping] = useState(false);
  const clearSearch = useCallback(() => setTypedText(''), []);
  // With large text, a pinned banner would leave no room for the list.
  const isBannerPinned = !useIsLargeTextLayout();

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
        {isBannerPinned && banner}
      </View>
      <FlightBoard
        banner={isBannerPinned ? null : banner}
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
