import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Card } from '../Card';
import { DetailRow, type DetailRowProps } from '../DetailRow';
import { Divider } from '../Divider';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { QrCode } from './QrCode';

const QR_CODE_SIZE = 140;

interface CodeTicketProps {
  code: string;
  details?: readonly DetailRowProps[];
  /** Why the code no longer works, such as "Expired". It replaces the QR code. */
  voidLabel?: string | null;
}

export function CodeTicket({ code, details = [], voidLabel }: CodeTicketProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.code}>
        {voidLabel ? (
          <Tag tone="neutral" label={voidLabel} />
        ) : (
          <View accessible role="img" aria-label={`QR code for ${code}`} style={styles.quietZone}>
            <QrCode value={code} size={QR_CODE_SIZE} color={colors.qrModule} />
          </View>
        )}
        <Text
          selectable
          variant="codeLarge"
          align="center"
          color={voidLabel ? 'textSecondary' : 'textPrimary'}
          style={Boolean(voidLabel) && styles.voidCode}>
          {code}
        </Text>
      </View>
      {details.length > 0 && (
        <>
          <Divider isDashed />
          <View style={styles.details}>
            {details.map(detail => (
              <DetailRow key={detail.label} {...detail} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  code: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  quietZone: {
    padding: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.qrBackground,
  },
  voidCode: { textDecorationLine: 'line-through' },
  details: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg + spacing.xs },
}));
