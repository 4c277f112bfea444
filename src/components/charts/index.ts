export * from './Axes';
export * from './Chart';
export * from './Legend';
export * from './plot';
