import { shade } from '../fakes/native/notificationShade';
import {
  listenForNotificationTaps,
  notifier,
} from '../../src/device/native/notifier';

import { AlarmType } from '@notifee/react-native';

const now = () => new Date();
const tomorrow = () => new Date(Date.now() + 86_400_000);

function tapsHeardDuring(action) {
  const ids = [];
  const stop = notifier.onTap(id => ids.push(id));
  action();
  stop();
  return ids;
}

describe('scheduling', () => {
  test('a notification whose time has come shows at once, on a channel that exists', async () => {
    await notifier.schedule('inquiry:1', now(), 'Nueva consulta', 'Hola');
    const { channelId } = shade.showing.get('inquiry:1').android;
    expect(shade.channels.get(channelId).name).toBe('Avisos y recordatorios');
  });

  test('a later one is set for its time', async () => {
    const at = tomorrow();

    await notifier.schedule('appointment:1', at, 'Cita', 'Mañana');

    expect(shade.scheduled.get('appointment:1').timestamp).toBe(at.getTime());
  });

  test('a later one is an alarm that Doze lets through and that needs no permission', async () => {
    await notifier.schedule('appointment:1', tomorrow(), 'Cita', 'Mañana');

    expect(shade.scheduled.get('appointment:1').alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('showing one now withdraws the later one with its id', async () => {
    await notifier.schedule('motorcycle:1', tomorrow(), 'Aceite', 'Pronto');
    await notifier.schedule('motorcycle:1', now(), 'Aceite', 'Vencido');
    expect(shade.scheduled.has('motorcycle:1')).toBe(false);
  });

  test("a stranger's text is not taken for HTML", async () => {
    await notifier.schedule('inquiry:2', now(), 'Consulta', '<b>A&B\n125');
    expect(shade.showing.get('inquiry:2').body).toBe('&lt;b>A&amp;B<br>125');
  });
});

test.each([
  [{ isAppBlocked: false, isChannelBlocked: false }, true],
  [{ isAppBlocked: true, isChannelBlocked: false }, false],
  [{ isAppBlocked: false, isChannelBlocked: true }, false],
])(
  'with the settings %j, notifications are allowed: %s',
  async (settings, isAllowed) => {
    Object.assign(shade, settings);

    expect(await notifier.isAllowed()).toBe(isAllowed);
  },
);

describe('taps', () => {
  beforeAll(() => listenForNotificationTaps());

  async function tapsHeardOnOpening() {
    const ids = [];
    const stop = notifier.onTap(id => ids.push(id));
    await new Promise(setImmediate);
    stop();
    return ids;
  }

  test('a tap that came before React was ready reaches the screens', async () => {
    shade.launchedBy = 'inquiry:launch';

    expect(await tapsHeardOnOpening()).toEqual(['inquiry:launch']);
  });

  test('the tap that launched the app is not heard again at the next sign-in', async () => {
    shade.launchedBy = 'inquiry:earlier';
    await tapsHeardOnOpening();

    expect(await tapsHeardOnOpening()).toEqual([]);
  });

  test('a tap that Android reports twice is heard once', () => {
    const tap = () => shade.report('press', 'inquiry:3');
    tapsHeardDuring(tap);
    expect(tapsHeardDuring(tap)).toEqual([]);
  });

  test('a tap while the app is open is heard', () => {
    const tap = () => shade.report('press', 'appointment:2');
    expect(tapsHeardDuring(tap)).toContain('appointment:2');
  });

  test('swiping a notification away is not a tap', () => {
    const swipe = () => shade.report('dismiss', 'appointment:3');
    expect(tapsHeardDuring(swipe)).not.toContain('appointment:3');
  });
});
