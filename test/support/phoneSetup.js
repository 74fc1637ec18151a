import { configure } from '@testing-library/react-native';

// Screens wait on a real server, which a busy machine slows down.
configure({ asyncUtilTimeout: 45_000 });

// Its answers also arrive between a test's steps, which React would warn of.
const printError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) {
    printError(message, ...rest);
  }
};

// React's development build captures a stack for every element, and Jest asks for 100 frames.
Error.stackTraceLimit = 6;

// The preset's clock is a mock function, which would record React's millions of calls.
performance.now = () => Date.now();
