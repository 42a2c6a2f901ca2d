import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SERVER_DIRECTORY } from '../src/paths';

export interface ServerProcess {
  origin: string;
  childProcess: ChildProcess;
  /** Sends SIGTERM and returns the exit code. */
  stopProcess(): Promise<number | null>;
}

/** Starts a server entry point on a free port, and resolves once it is listening. */
export async function startServerProcess(
  nodeArguments: string[],
  variables: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0', LOG_LEVEL: 'info', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(childProcess, 'exit');

  async function stopProcess(): Promise<number | null> {
    childProcess.kill('SIGTERM');
    await exitEvent;
    return childProcess.exitCode;
  }

  let port: string | undefined;
  for await (const line of createInterface(childProcess.stdout)) {
    port = /listening on port (\d+)/.exec(line)?.[1];
    if (port) break;
  }
  if (!port) throw new Error(`node ${nodeArguments.join(' ')} exited before listening`);

  // Discard the remaining log, because a full pipe would block the server.
  childProcess.stdout.resume();
  return { origin: `http://127.0.0.1:${port}`, childProcess, stopProcess };
}
