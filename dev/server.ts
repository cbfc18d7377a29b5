import { exitWith, runDevServer } from './runDevServer';

// Not the database of `npm run dev`: each file allows only one server process.
runDevServer('data/dev-api.sqlite').then(
  ({ origin }) => console.log(`Aidbell's dev API is at ${origin}`),
  exitWith
);
