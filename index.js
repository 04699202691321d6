import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { clock } from './src/services/clock';
import { createId } from './src/services/createId';
import { DateTimePicker } from './src/services/dateTimePicker/DateTimePicker';
import { createFiles } from './src/services/files';
import { haptics } from './src/services/haptics';
import { createNotifier } from './src/services/notifier';
import { openDatabase } from './src/services/openDatabase';
import { createSoundPlayer } from './src/services/soundPlayer';
import { createSystem, keepSplashScreenVisible } from './src/services/system';

keepSplashScreenVisible();

const services = {
  openDatabase,
  createId,
  clock,
  notifier: createNotifier(),
  soundPlayer: createSoundPlayer(),
  haptics,
  files: createFiles(),
  DateTimePicker,
  system: createSystem(),
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
