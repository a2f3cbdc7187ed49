import { format } from 'node:util';

const EXPECTED_MESSAGES = [
  // @react-navigation/stack 7 causes this on import.
  /^InteractionManager has been deprecated/,
  // These library components set their own state from timers, which can fire between two act calls.
  /^An update to (StackView|VirtualizedList) inside a test was not wrapped in act/,
  // The app logs the write failures that tests inject.
  /attempt to write a readonly database|Error: ENOSPC$/m,
];

for (const level of ['warn', 'error']) {
  const printMessage = console[level];
  console[level] = (...args) => {
    const message = format(...args);
    if (!EXPECTED_MESSAGES.some((pattern) => pattern.test(message))) printMessage(...args);
  };
}
