export * from '../filmPage/routes';
