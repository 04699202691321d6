import { version } from '../../package.json';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { createFaultInjector } from '../fakes/createFaultInjector';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { browserFiles } from './browserFiles';
import { createBrowserClock } from './createBrowserClock';
import { createPreviewDatabase } from './createPreviewDatabase';
import { DEFAULT_SCENARIO, SCENARIOS } from './scenarios';
import { applyServiceFault } from './serviceFaults';

function getScenario(searchParams) {
  const scenario = searchParams.get('scenario') ?? DEFAULT_SCENARIO;
  if (!Object.hasOwn(SCENARIOS, scenario)) {
    throw new RangeError(`scenario must be one of ${Object.keys(SCENARIOS)}, received ${scenario}`);
  }
  return scenario;
}

function ignoreCall() {}

/**
 * Builds the services that the app receives in a browser, and the controls over them.
 * `?permission=` sets the initial notification permission, `?now=` fixes the clock, `?fault=` breaks
 * a service (see serviceFaults.js), and `?platform=android` adds Android's alarm settings.
 */
export function createPreview(searchParams) {
  const scenario = getScenario(searchParams);
  const clock = createBrowserClock(searchParams.get('now'));
  const previewDatabase = createPreviewDatabase(scenario, clock);
  const faults = createFaultInjector();
  const defaultPermission = scenario === 'empty' ? 'undetermined' : 'granted';
  const notifier = createFakeNotifier({
    permission: searchParams.get('permission') ?? defaultPermission,
  });

  /** The app reads the permission again when it returns from the system settings. */
  function setPermission(permission) {
    notifier.setPermission(permission);
    document.dispatchEvent(new Event('visibilitychange'));
  }

  async function resetDatabase() {
    await previewDatabase.deleteDatabase();
    window.location.reload();
  }

  const services = {
    openDatabase: async () => faults.wrapConnection(await previewDatabase.openConnection()),
    createId: () => crypto.randomUUID(),
    clock,
    notifier,
    soundPlayer: {
      playCompletionSound: () =>
        new Audio(require('../../assets/completion.wav')).play().catch(ignoreCall),
    },
    haptics: { playSuccess: ignoreCall, playSelection: ignoreCall },
    files: browserFiles,
    DateTimePicker: FakeDateTimePicker,
    system: {
      appVersion: version,
      // Stands for a player who allows notifications there and comes back.
      openSettings: () => setPermission('granted'),
      openAlarmSettings: searchParams.get('platform') === 'android' ? ignoreCall : null,
      reloadApp: () => window.location.reload(),
      hideSplashScreen: ignoreCall,
    },
  };

  return {
    scenario,
    services: applyServiceFault(services, searchParams.get('fault')),
    notifier,
    faults,
    setPermission,
    resetDatabase,
  };
}
