import { configureGlobal } from 'fast-check';

// A fixed seed makes every property test repeatable.
configureGlobal({ seed: 20270108 });
