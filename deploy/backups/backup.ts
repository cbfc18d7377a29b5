import { runCommand } from '../command';
import { readStorageSettings } from '../settings';
import { takeBackup } from './take';

runCommand(async () => console.log(await takeBackup(readStorageSettings())));
