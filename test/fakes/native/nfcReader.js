import { installNativeModule } from './install';

let isRegistered = false;
let request = null;

export const nfcReader = {
  isSupported: true,
  isEnabled: true,
  isListening: () => isRegistered && request !== null,
  isHeld: () => isRegistered,

  touch(id) {
    if (nfcReader.isListening()) {
      request.tag = { id };
      request.answer(null, 'NfcA');
    }
  },
};

installNativeModule('NfcManager', {
  start: answer => answer(),
  isSupported: (_tech, answer) => answer(null, nfcReader.isSupported),
  isEnabled: answer => answer(null, nfcReader.isEnabled),
  hasTagEventRegistration: answer => answer(null, isRegistered),
  getTag: (_readNdef, answer) => answer(null, request.tag),

  registerTagEvent(_options, answer) {
    isRegistered = true;
    answer();
  },

  unregisterTagEvent(answer) {
    isRegistered = false;
    answer();
  },

  requestTechnology(_techs, _options, answer) {
    if (request) {
      answer('You can only issue one request at a time');
    } else {
      request = { answer };
    }
  },

  cancelTechnologyRequest(answer) {
    request?.answer('cancelled');
    request = null;
    answer();
  },
});
