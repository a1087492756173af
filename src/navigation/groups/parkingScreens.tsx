import { BookingConfirmationScreen } from '../../screens/parking/BookingConfirmationScreen';
import { BookingDetailScreen } from '../../screens/parking/BookingDetailScreen';
import { ExtendBookingScreen } from '../../screens/parking/ExtendBookingScreen';
import { ParkingBookingScreen } from '../../screens/parking/ParkingBookingScreen';
import { PaymentScreen } from '../../screens/parking/PaymentScreen';
import { Stack } from '../Stack';

export type ParkingParamList = {
  ParkingBooking: { flightId?: string; productId?: string } | undefined;
  Payment: { bookingId: string };
  BookingConfirmation: { bookingId: string };
  BookingDetail: { bookingId: string };
  ExtendBooking: { bookingId: string };
};

export const parkingScreens = (
  <Stack.Group>
    <Stack.Screen name="ParkingBooking" component={ParkingBookingScreen} />
    <Stack.Screen name="Payment" component={PaymentScreen} />
    <Stack.Screen name="BookingConfirmation" component={BookingConfirmationScreen} />
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <Stack.Screen name="ExtendBooking" component={ExtendBookingScreen} />
  </Stack.Group>
);
