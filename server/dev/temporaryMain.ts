import { exitWithError } from '../src/processLifecycle.ts';
import { runDevServer } from './runDevServer.ts';
import { runWithTemporaryStorage } from './runWithTemporaryStorage.ts';

runWithTemporaryStorage(runDevServer).catch(exitWithError);
