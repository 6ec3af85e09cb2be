import { spawn, type Serializable } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { workerScript } from './threads';

/**
 * Runs a `workerScript` that calls `serveOnce`, and gives undefined if it passes a cap.
 * It is a process because a thread that overruns its heap in one allocation takes the server down with it.
 */
export function runCapped<Result>(
  name: string,
  from: string,
  input: Serializable,
  caps: { heapMb: number; ms: number },
): Promise<Result | undefined> {
  const script = workerScript(name, from);
  const flags = [`--max-old-space-size=${caps.heapMb}`, '--max-semi-space-size=32'];
  const child = spawn(process.execPath, [...flags, 'file' in script ? fileURLToPath(script.file) : '-'], {
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    env: {} as NodeJS.ProcessEnv,
    timeout: caps.ms,
    killSignal: 'SIGKILL',
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.once('message', (result) => {
      resolve(result as Result);
      child.kill('SIGKILL');
    });
    // Node exits with 1 on an uncaught error, and aborts when its heap is full.
    child.once('close', (code) => (code === 1 ? reject(new Error(`The ${name} process failed`)) : resolve(undefined)));
    child.stdin?.on('error', reject).end('source' in script ? script.source : '');
    child.send(input);
  });
}

export function serveOnce<Input>(work: (input: Input) => Promise<unknown>): void {
  process.on('message', (input) => void work(input as Input).then((result) => process.send?.(result)));
}
