export * from './assistant';
export * from './openingHours';
export * from './outletFilters';
export * from './outletVisits';
