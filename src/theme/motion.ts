import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

export const durations = { fast: 120, normal: 200, slow: 280 } as const;

function createTiming(duration: number): WithTimingConfig {
  return { duration, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.System };
}

/** Configurations for `withTiming`. Each completes at once when the system reduces motion. */
export const timings = {
  fast: createTiming(durations.fast),
  normal: createTiming(durations.normal),
  slow: createTiming(durations.slow),
};
