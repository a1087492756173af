import { View } from 'react-native';

import { Text } from '../../src/components';
import type { PinMapProps } from '../../src/services';

export function SchematicPinMap({ title, style }: PinMapProps) {
  return (
    <View role="img" aria-label={`Map showing ${title}`} style={style}>
      <Text>{title}</Text>
    </View>
  );
}
