export * from './EmptyState';
export * from './Illustration';
