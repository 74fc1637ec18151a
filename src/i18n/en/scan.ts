export const scan = {
  title: 'Scan a plate or card',
  aim: 'Fit the plate or the registration card inside the frame',
  read: 'Take photo',
  type: 'Type it',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  faults: {
    nothingSeen:
      'No plate can be seen. Move closer, wipe it or turn the torch on.',
    cardBlurred:
      'The card came out blurred. Lay it flat, avoid glare and tap it on the screen to focus.',
  },
  check: 'Compare it with the motorcycle, and correct it if needed.',
  confirm: 'Confirm plate',
  confirmAndOrder: 'Open order',
  again: 'Scan again',
  useCamera: 'Use the camera',
  unknown: '{{plate}} is not registered at your workshop.',
  register: 'Register it with its owner',
  noCamera: {
    denied: 'Guaya is not allowed to use the camera. Type the plate.',
    blocked:
      'Guaya is not allowed to use the camera. Type the plate, or allow it in the settings.',
    unavailable: 'The camera is not available. Type the plate.',
  },
};
