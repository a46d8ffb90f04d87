export * from './calendar';
export * from './format';
export * from './history';
export * from './input';
export * from './model';
export * from './registration';
export * from './status';
export * from './vehicle';
