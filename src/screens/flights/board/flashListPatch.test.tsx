import { FlashList } from '@shopify/flash-list';
import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';

// Guards the FlashList patch: a search shrinks the board while layout events are still queued.
it('ignores a layout event from a row that is no longer in the list', async () => {
  const layoutHandlers = [];
  function Cell({ index, ...props }) {
    layoutHandlers[index] = props.onLayout;
    return <View {...props} />;
  }
  const buildList = data => (
    <FlashList
      data={data}
      CellRendererComponent={Cell}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
  const { rerender } = await render(buildList(['NZ101', 'NZ103', 'NZ105']));

  await rerender(buildList(['NZ101']));

  const event = { nativeEvent: { layout: { width: 390, height: 60 } } };
  expect(() => layoutHandlers[2](event)).not.toThrow();
});
