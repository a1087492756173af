export * from './Overline';
