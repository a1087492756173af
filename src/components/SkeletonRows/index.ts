export * from './SkeletonRows';
