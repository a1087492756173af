/** Returns a fixed time until a test changes it. */
export function createTestClock(startTime) {
  let currentTime = new Date(startTime);
  return {
    now: () => new Date(currentTime),
    set(time) {
      currentTime = new Date(time);
    },
    advanceMinutes(minutes) {
      currentTime = new Date(currentTime.getTime() + minutes * 60_000);
    },
  };
}
