import { exitWith, runDevServer } from './runDevServer';

runDevServer().then(
  ({ origin }) => console.log(`Aidbell's dev API is at ${origin}`),
  exitWith
);
