export * from './fields';
export * from './limits';
export * from './result';
export * from './schemas';
export * from './task';
