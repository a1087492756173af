import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { HeroThemeProvider, radii, spacing, useTheme } from '../../theme';
import { Card, type CardProps } from '../Card';

const ARC_RADII = [56, 91, 126, 161];
const ARCS_SIZE = 164;

interface HeroCardProps extends Omit<CardProps, 'isSelected'> {
  hasArcs?: boolean;
}

/** The dark card for a screen's main figure. Components inside it take the hero palette. */
export function HeroCard({ hasArcs = true, style, children, ...props }: HeroCardProps) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.hero }, style]} {...props}>
      {hasArcs && (
        <View aria-hidden style={styles.arcs}>
          <Svg width={ARCS_SIZE} height={ARCS_SIZE}>
            {ARC_RADII.map(radius => (
              <Circle
                key={radius}
                cx={ARCS_SIZE}
                cy={0}
                r={radius}
                fill="none"
                stroke={colors.heroAccent}
                strokeOpacity={0.13}
                strokeWidth={1.25}
              />
            ))}
          </Svg>
        </View>
      )}
      <HeroThemeProvider>{children}</HeroThemeProvider>
    </Card>
  );
}

/** A hero card's first row. Its children spread across the width, and wrap when text is large. */
export function HeroCardHeader({ children }: PropsWithChildren) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  arcs: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
