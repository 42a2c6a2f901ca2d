import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { expect } from '@playwright/test';

import { MEDIA_DIRECTORY } from './environment';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** A dev server that a test can kill. It shares the media directory with the server that all other tests use. */
export class ServerProcess {
  readonly url: string;
  private childProcess: ChildProcess;
  private exitEvent: Promise<unknown>;

  constructor(
    private readonly port: number,
    private readonly databaseUrl: string,
  ) {
    this.url = `http://localhost:${port}`;
  }

  async start() {
    const variables = { PORT: String(this.port), DATABASE_URL: this.databaseUrl, MEDIA_DIRECTORY, LOG_LEVEL: 'silent' };
    this.childProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...variables },
      stdio: 'inherit',
    });
    this.exitEvent = once(this.childProcess, 'exit');
    await expect(() => fetch(`${this.url}/health`)).toPass({ intervals: [100] });
  }

  async kill() {
    this.childProcess.kill('SIGKILL');
    await this.exitEvent;
  }
}
