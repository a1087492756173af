import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

interface QrCodeProps {
  value: string;
  size: number;
  color: string;
}

/** Draws the dark modules only. The parent supplies the light background and the quiet zone. */
export function QrCode({ value, size, color }: QrCodeProps) {
  const { modules } = useMemo(() => createQrCode(value), [value]);
  const squares = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  );

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={squares.join('')} fill={color} />
    </Svg>
  );
}
