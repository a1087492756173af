export * from './FooterSummary';
