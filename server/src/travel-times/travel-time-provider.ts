export type TravelTimeProvider = object;
