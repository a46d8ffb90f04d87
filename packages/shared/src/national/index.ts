export { NATIONAL_FIGURES_CREDIT } from './figures';
export * from './similarCars';
export * from './vehicleClass';
