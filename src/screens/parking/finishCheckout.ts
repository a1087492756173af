import { CommonActions, type NavigationState } from '@react-navigation/native';

const CHECKOUT_ROUTE_NAMES = ['ParkingBooking', 'ExtendBooking', 'Payment', 'BookingDetail'];

/** Replaces the checkout screens with `name`, so that Back cannot return to a paid form. */
export function finishCheckout(name: 'BookingConfirmation' | 'BookingDetail', bookingId: string) {
  return (state: NavigationState) => {
    const routes = [
      ...state.routes.filter(route => !CHECKOUT_ROUTE_NAMES.includes(route.name)),
      { key: `${name}-${bookingId}`, name, params: { bookingId } },
    ];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}
