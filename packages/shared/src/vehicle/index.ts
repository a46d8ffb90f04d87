export * from './age';
export * from './fuel';
export * from './names';
