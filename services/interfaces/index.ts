export * from './billing';
export * from './health-store';
export * from './location';
export * from './notifier';
export * from './platform-components';
export * from './services';
export * from './widget-store';
