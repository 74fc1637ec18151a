import { screen, waitFor } from '@testing-library/react-native';
import { Runtime } from '../../src/runtime/Runtime';
import { fakePhone } from '../fakes/phone';
import { fill, openApp, see, server, tap } from '../support/app';
import { inTwoDays, newRider } from '../support/appointments';
import {
  newFindableWorkshop,
  openInquiry,
  openWorkshopPage,
  tapEach,
  THAT_DAY,
} from '../support/appointmentScreens';
import { startRuntime } from '../support/runtime';

const QUESTION = '¿Tienen kit de arrastre?';
let admin, owner;

beforeEach(async () => {
  [admin, owner] = await Promise.all([newFindableWorkshop(), newRider(server)]);
});

const ask = () =>
  owner.post('/inquiries', {
    workshopId: admin.workshop.id,
    message: QUESTION,
  });
const answer = ({ id }) =>
  admin.post(`/inquiries/${id}/messages`, { text: 'Sí, hay' });
const wake = phone =>
  new Runtime(phone.device, { apiUrl: server.url }).checkWhileClosed();

/** A phone that has checked once, so that whatever follows is news to it. */
async function phoneOf(user) {
  const phone = fakePhone();
  await startRuntime(phone, user);
  await wake(phone);
  return phone;
}

async function openAnsweredInquiry() {
  const inquiry = await ask();
  await answer(inquiry);
  const phone = await openApp({ as: owner });
  await tap('Appointments, 1 waiting');
  await tap(/^Inquiries/);
  await tap(/Sí, hay/);
  return { inquiry, phone };
}

test('an inquiry that arrives while the admin is in Orders shows 1 on the Agenda tab', async () => {
  await openApp({ as: admin, tab: 'Orders' });
  await ask();
  expect(
    await screen.findByRole('tab', { name: 'Agenda, 1 waiting' }),
  ).toBeVisible();
});

test('a message raises one notification, however many checks follow', async () => {
  const phone = await phoneOf(admin);
  await ask();
  await Promise.all([wake(phone), wake(phone)]);
  expect(phone.notifier.shown).toMatchObject([
    { title: 'New message', body: `Camila Torres: ${QUESTION}` },
  ]);
});

test('with notifications switched off, none is raised', async () => {
  const phone = await phoneOf(admin);
  await (await startRuntime(phone)).changePreferences({ notifications: false });
  await ask();
  await wake(phone);
  expect(phone.notifier.shown).toEqual([]);
});

test('tapping the notification opens the conversation', async () => {
  const phone = await phoneOf(admin);
  await ask();
  await wake(phone);
  await openApp({ phone });
  await phone.notifier.tap(phone.notifier.shown[0].id);
  expect(
    await screen.findByRole('heading', { name: 'Camila Torres' }),
  ).toBeVisible();
});

test('the admin answers with a quick reply', async () => {
  const { id } = await ask();
  await openApp({ as: admin });
  await tap(/1 inquiry to answer/);
  await tap(/Tienen kit/);
  await tap('Yes, gladly.');
  await tap('Send');
  await see('Answered');
  expect((await owner.get(`/inquiries/${id}`)).reply).toBe('Yes, gladly.');
});

test('reading a reply clears the count on its tab', async () => {
  await openAnsweredInquiry();
  await screen.findByLabelText('Write a message');
  await tap('Back');
  expect(
    await screen.findByRole('tab', { name: 'Appointments' }),
  ).toBeVisible();
});

test('a reply appears in the open conversation', async () => {
  const { inquiry } = await openAnsweredInquiry();
  await admin.post(`/inquiries/${inquiry.id}/messages`, {
    text: 'Vale $ 95.000',
  });

  expect(await see('Vale $ 95.000')).toBeVisible();
});

test('a message written offline waits in the conversation, then is sent', async () => {
  const { inquiry, phone } = await openAnsweredInquiry();
  await fill('Write a message', '¿Instalado?');
  await phone.network.setOnline(false);
  await tap('Send');
  await see('Waiting');
  await phone.network.setOnline(true);
  await waitFor(async () =>
    expect((await admin.get(`/inquiries/${inquiry.id}`)).message).toBe(
      '¿Instalado?',
    ),
  );
});

test('a conversation leads the owner to a booking', async () => {
  await openAnsweredInquiry();
  await tap('Book appointment');
  expect(await see('Send request')).toBeVisible();
});

describe('when the admin books from a conversation', () => {
  beforeEach(async () => {
    await openInquiry(admin, await ask());
    await tapEach([
      'Book appointment',
      THAT_DAY,
      '9:00 a. m.',
      'Book appointment',
    ]);
    await see('Confirmed');
  });

  test('nothing has to be typed', async () => {
    expect((await owner.get('/appointments')).items).toMatchObject([
      { status: 'confirmed', start: inTwoDays('09:00'), reason: QUESTION },
    ]);
  });

  test('the inquiry is answered with the time', async () => {
    expect((await owner.get('/inquiries')).items).toMatchObject([
      { status: 'answered', reply: expect.stringContaining('9:00') },
    ]);
  });
});

test('a sent message shows even if the signal drops right after it', async () => {
  const phone = await openInquiry(owner, await ask());
  await fill('Write a message', '¿Instalado?');
  phone.network.fault = request => request.startsWith('GET') && 'dropRequest';
  await tap('Send');
  await waitFor(() =>
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(''),
  );
  expect(await see('¿Instalado?')).toBeVisible();
});

describe('a new inquiry', () => {
  async function sendAfter(taps) {
    await openWorkshopPage(owner, admin);
    await tap('Send inquiry');
    await fill('What would you like to ask?', QUESTION);
    await tapEach([...taps, 'Send inquiry']);
    await screen.findByLabelText('Write a message');
    return (await admin.get('/inquiries')).items[0];
  }

  test("is about the owner's only motorcycle", async () => {
    expect((await sendAfter([])).motorcycle).toMatchObject({ plate: 'HJK21E' });
  });

  test('leaves the motorcycle out after a tap on it', async () => {
    expect((await sendAfter([/Yamaha FZ 150/])).motorcycle).toBeNull();
  });
});
