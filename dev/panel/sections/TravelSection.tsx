export function TravelSection() {
  return null;
}
