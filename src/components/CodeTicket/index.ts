export * from './CodeTicket';
