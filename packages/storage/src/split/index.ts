export * from './split-pdf';
