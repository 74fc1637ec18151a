import { AboveKeyboard, TextBox } from '@components';
import { createTranslator } from '@i18n/index';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { DeviceEventEmitter, Keyboard, Text } from 'react-native';

const keyboard = event =>
  act(() =>
    DeviceEventEmitter.emit(event, {
      duration: 0,
      endCoordinates: { screenY: 400, height: 240 },
    }),
  );

function renderPage() {
  render(
    <AboveKeyboard>
      <Text>Save</Text>
    </AboveKeyboard>,
  );
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { height: 640 } },
  });
}

function renderBox(props) {
  render(
    <I18nextProvider i18n={createTranslator()}>
      <TextBox label="Campo" {...props} />
    </I18nextProvider>,
  );
  return screen.getByLabelText('Campo');
}

describe('a page that opens under an open keyboard', () => {
  beforeEach(() => {
    // The module starts to follow the keyboard when it is first used.
    Keyboard.dismiss();
    keyboard('keyboardDidShow');
    renderPage();
  });

  test('stands clear of it', () => {
    expect(screen.root).toHaveStyle({ paddingBottom: 240 });
  });

  test('fills the screen again when it closes', () => {
    keyboard('keyboardDidHide');

    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });
});

test('a paragraph grows instead of scrolling', () => {
  expect(renderBox({ kind: 'paragraph' })).toHaveProp('scrollEnabled', false);
});

test.each([
  ['next', 'Siguiente'],
  [undefined, 'Listo'],
])(
  'a number pad whose key is %s has the button "%s"',
  (enterKeyHint, label) => {
    expect(renderBox({ kind: 'whole', enterKeyHint })).toHaveProp(
      'inputAccessoryViewButtonLabel',
      label,
    );
  },
);
