import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { fakePhone } from '../fakes/phone';
import { openApp, see, tap } from '../support/app';

async function openGuide(name) {
  await openApp();
  await tap(/^Rules and accident guide/);
  await tap(name);
}

test('a legal point cites its article', async () => {
  await openGuide(/^Your rights/);
  expect(await see('Ley 769 de 2002, art. 127')).toBeVisible();
});

test("a guide gives the date of the law's text", async () => {
  await openGuide(/^Traffic tickets/);
  expect(await see('Ley 769 de 2002: text as of 15 July 2025.')).toBeVisible();
});

test('a guide says that it is not legal advice', async () => {
  await openGuide(/^Documents and gear/);
  expect(await see(/not legal advice/)).toBeVisible();
});

test('answering that nobody is injured replaces the steps', async () => {
  await openGuide(/^Accident guide/);
  await tap('Yes, or unsure');
  await tap('No, damage only');
  await see('3. Move the vehicles at once');
  expect(screen.queryByText(/Leave the vehicles where they are/)).toBeNull();
});

test('a phone in Spanish gets the guides in Spanish', async () => {
  await openApp({ phone: fakePhone({ language: 'es' }) });
  await tap(/^Normas y guía de accidentes/);
  await tap(/^Comparendos/);
  expect(await see('Fotomultas')).toBeVisible();
});

test('an answer brings its first step into view', async () => {
  await openGuide(/^Accident guide/);
  await tap('Yes, or unsure');

  fireEvent(await see(/^2\. /), 'layout', {
    nativeEvent: { layout: { y: 480 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 400 });
});
