import { configure } from '@testing-library/react-native';

// Screens wait on a real server, which a busy machine slows down.
configure({ asyncUtilTimeout: 20_000 });

// Its answers also arrive between a test's steps, which React would warn of.
const printError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) {
    printError(message, ...rest);
  }
};
