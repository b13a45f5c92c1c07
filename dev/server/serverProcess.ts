import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

type Environment = Record<string, string>;

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM, and returns the exit code. */
  stopServer: () => Promise<number | null>;
}

const LOADER_ARGUMENTS = ['--import', 'tsx'];

/** Runs a TypeScript entry point to its end. Rejects with `code` and `stderr` if it fails. */
export async function runScript(
  scriptArguments: string[],
  environment: Environment,
): Promise<void> {
  await promisify(execFile)(process.execPath, [...LOADER_ARGUMENTS, ...scriptArguments], {
    env: { ...process.env, ...environment },
  });
}

/** Starts the refinement server on a free port, and waits until it listens. */
export async function startServerProcess(environment: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...LOADER_ARGUMENTS, 'server/main.ts'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stopServer(): Promise<number | null> {
    child.kill('SIGTERM');
    await exit;
    return child.exitCode;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const url = /http:\/\/[\d.:]+/.exec(line)?.[0];
    if (url) return { url, stopServer };
  }
  throw new Error('The server exited before it listened');
}
