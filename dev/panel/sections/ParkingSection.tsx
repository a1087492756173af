export function ParkingSection() {
  return null;
}
