import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

export interface PreviewServer {
  url: string;
  stopServer: () => void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs `npm run dev` on a free port, unless `PREVIEW_URL` names a preview that is running. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stopServer: () => undefined };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  // A process group of its own lets one signal stop npm, its shell and Metro.
  const child = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => line.includes(url) && resolve());
    child.on('exit', (status) => reject(new Error(`npm run dev exited with status ${status}`)));
  });
  return { url, stopServer: () => void process.kill(-child.pid!) };
}
