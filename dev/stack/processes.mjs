import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Polls until getResult returns a truthy value, and returns that value. */
export async function waitUntil(getResult, { description, timeoutMs = 60_000 }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

export async function isResponding(url) {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

/** Starts a long-running child process, which is also terminated when this process exits. */
export function startProcess(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  const exited = once(child, 'exit');
  const terminate = () => child.kill('SIGTERM');
  process.once('exit', terminate);

  return {
    processId: child.pid,
    exited,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    async stop() {
      process.off('exit', terminate);
      terminate();
      const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
      await exited;
      clearTimeout(killTimer);
    },
  };
}
