import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { ScrollView } from 'react-native';
import { CANNED_ADVICE } from '../../dev/server/cannedAdvisor';
import { fakeNetwork } from '../fakes/network';
import { fakePhone } from '../fakes/phone';
import { fill, openApp, see, tap } from '../support/app';
import { newMotorcycle } from '../support/builders';
import { daysAgo, newRider, openGarage } from '../support/garage';

let rider;

beforeEach(async () => {
  rider = await newRider();
});

const questionBox = () => screen.getByLabelText('Write your question');

async function openAdvisor(phone) {
  const opened = await openGarage(rider, phone);
  await tap('Advisor');
  return opened;
}

async function ask(question) {
  await see(/left today/);
  await fill('Write your question', question);
  await tap('Send');
}

async function askThrough(fault) {
  const { network } = await openAdvisor();
  network.fault = request => request === 'POST /advisor' && fault;
  await ask('No prende');
  await screen.findByRole('button', { name: 'Try again' });
  network.fault = () => undefined;
}

test('a question gets its answer', async () => {
  await openAdvisor();
  await ask('No prende');
  expect(await see(CANNED_ADVICE)).toBeVisible();
});

test('an answer shows even if the chat cannot be read again', async () => {
  const { network } = await openAdvisor();
  await see(/left today/);
  network.fault = request => request === 'GET /advisor' && 'dropRequest';
  await ask('No prende');
  expect(await see(CANNED_ADVICE)).toBeVisible();
});

test('the disclaimer is shown', async () => {
  await openAdvisor();
  expect(await see(/not a substitute for a mechanic/)).toBeVisible();
});

test('a question is about the selected motorcycle', async () => {
  const { id } = await newMotorcycle(rider, {
    plate: 'XYZ98F',
    lastOilDate: daysAgo(0),
  });
  await openAdvisor();
  await tap(/^XYZ98F/);
  await ask('No prende');
  await see(CANNED_ADVICE);
  expect((await rider.get('/advisor')).messages[0].motorcycleId).toBe(id);
});

test('the selected motorcycle is remembered after a restart', async () => {
  await newMotorcycle(rider, { plate: 'XYZ98F', lastOilDate: daysAgo(0) });
  const phone = await openApp({ as: rider, tab: 'Advisor' });
  await tap(/^XYZ98F/);
  await openApp({ phone, tab: 'Advisor' });
  expect(
    await screen.findByRole('button', { name: /^XYZ98F/, selected: true }),
  ).toBeVisible();
});

test('a long answer opens at its first line', async () => {
  await rider.post('/advisor', { message: 'No frena' });
  await openApp({ as: rider, tab: 'Advisor' });
  const layout = { y: 508, height: 900 };
  fireEvent(await see(CANNED_ADVICE), 'layout', { nativeEvent: { layout } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 500,
    animated: false,
  });
});

test('a question from before those in the chat can be read', async () => {
  await rider.post('/advisor', { message: 'No frena' });
  await rider.post('/advisor', { message: 'No prende' });
  const { messages } = await rider.get('/advisor');
  await openAdvisorOn({ messages: messages.slice(2), hasEarlier: true });
  await tap('Earlier questions');
  expect(await see('No frena')).toBeVisible();
});

test('a time-out offers Try again and keeps the text', async () => {
  await askThrough('timeOut');
  expect(questionBox()).toHaveDisplayValue('No prende');
});

test('trying again after a lost answer counts one message', async () => {
  await askThrough('loseReply');
  await tap('Try again');
  await waitFor(() => expect(questionBox()).toHaveDisplayValue(''));
  expect((await rider.get('/advisor')).leftToday).toBe(29);
});

test("the input is disabled once the day's messages are used", async () => {
  for (let sent = 0; sent < 30; sent++) {
    await rider.post('/advisor', { message: 'No prende' });
  }
  await openAdvisor();
  await see(/used your 30 messages/);
  expect(questionBox()).toBeDisabled();
});

function openAdvisorOn(chat) {
  const data = {
    configured: true,
    day: daysAgo(0),
    leftToday: 30,
    messages: [],
    ...chat,
  };
  const network = fakeNetwork(config =>
    config.url === '/advisor'
      ? { status: 200, data }
      : axios.getAdapter('fetch')(config),
  );
  return openAdvisor(fakePhone({ network }));
}

test("the lock on yesterday's messages ends at midnight", async () => {
  await openAdvisorOn({ day: daysAgo(1), leftToday: 0 });
  await see('30 messages left today');
  expect(questionBox()).toBeEnabled();
});

test('the screen says so when the server has no model', async () => {
  await openAdvisorOn({ configured: false });
  await see(/advisor is not set up/);
  expect(questionBox()).toBeDisabled();
});
