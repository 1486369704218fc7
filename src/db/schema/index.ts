export * from './local';
export * from './records';
