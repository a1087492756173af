export * from './Screen';
export * from './useBottomClearance';
export * from './useRefreshControl';
