export * from './account';
export * from './calendar';
export * from './feed';
export * from './freshness';
export * from './inbox';
export * from './library';
export * from './outdatedPages';
export * from './reminders';
