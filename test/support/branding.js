import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { jpegOf } from '../../dev/server/files';
import { base64Of, dataFile } from '../../dev/standIns/files';
import { tap } from './app';

/** A JPEG, as the image picker would hand it over. */
export const LOGO = {
  ...dataFile('logo.jpg', 'image/jpeg', jpegOf(12).toString('base64')),
  bytes: 12,
};

export async function openBranding() {
  await tap('Menu');
  await tap(/^Logo and signature/);
}

export async function drawSignature() {
  const pad = await screen.findByLabelText('Signature pad');
  const at = (locationX, locationY) => ({
    nativeEvent: { locationX, locationY },
  });
  fireEvent(pad, 'responderGrant', at(20, 80));
  fireEvent(pad, 'responderMove', at(140, 40));
}

/** The page inside the pretend PDF that next reaches the share sheet. */
export async function nextSharedPage(phone) {
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return Buffer.from(base64Of(phone.shared.pop()), 'base64').toString();
}
