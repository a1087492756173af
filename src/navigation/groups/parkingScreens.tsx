import { Stack } from '../Stack';

export type ParkingParamList = {
  ParkingBooking: { flightId?: string } | undefined;
  BookingDetail: { bookingId: string };
};

export const parkingScreens = <Stack.Group>{null}</Stack.Group>;
