import { format } from 'node:util';

let messages: string[] = [];

// A test that expects a warning replaces these spies with its own.
beforeEach(() => {
  messages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
