export * from '../membership/refresh';
