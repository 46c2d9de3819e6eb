import { runPrebuild } from './commands';

runPrebuild('.');
console.log('Generated ios/ and android/.');
