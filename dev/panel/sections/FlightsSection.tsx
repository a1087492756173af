export function FlightsSection() {
  return null;
}
