import { format } from 'node:util';

// Messages are reported after the test, because the code under test could catch a thrown error.
// A test that expects a message replaces the method: jest.spyOn(console, 'error').mockImplementation().
const unexpectedMessages: string[] = [];

function interceptConsoleOutput() {
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...values: unknown[]) => {
      unexpectedMessages.push(`Unexpected console.${method}: ${format(...values)}`);
    };
  }
}

function assertNoConsoleOutput() {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(messages.join('\n\n'));
  }
}

interceptConsoleOutput();
beforeEach(interceptConsoleOutput);
afterEach(assertNoConsoleOutput);
afterAll(assertNoConsoleOutput);
