import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_TIMEOUT_MS = 75_000;
const ERROR_LINE_COUNT = 20;

export interface ServerCommand {
  name: string;
  command: string;
  args: string[];
  env?: Record<string, string>;
  /** Matches the line of output that says the server is ready. */
  readyPattern: RegExp;
}

export interface ProcessGroup {
  /** Resolves when the server is ready. `onOutput` gets each line after that. */
  startServer(server: ServerCommand, onOutput?: (line: string) => void): Promise<void>;
  /** Runs a command on this terminal and returns its exit code. */
  runCommand(command: string, args: string[], env: Record<string, string>): Promise<number>;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  const { pid } = child;
  if (pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
  const killTimer = setTimeout(() => process.kill(-pid, 'SIGKILL'), STOP_TIMEOUT_MS);
  process.kill(-pid, 'SIGINT');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/**
 * Runs `task` until it settles, a server exits or a stop signal arrives, then stops every process
 * that it started. Each one is detached, so it gets exactly one SIGINT: after a second one, the
 * Firebase CLI exits and leaves its emulators running.
 */
export async function runProcessGroup(task: (group: ProcessGroup) => Promise<void>): Promise<void> {
  const children: ChildProcess[] = [];
  const interruption = new AbortController();
  for (const signal of STOP_SIGNALS) process.on(signal, () => interruption.abort(null));

  function spawnChild(
    command: string,
    args: string[],
    env: object | undefined,
    output: 'pipe' | 'inherit',
  ): ChildProcess {
    interruption.signal.throwIfAborted();
    const child = spawn(command, args, {
      env: { ...process.env, ...env },
      stdio: ['ignore', output, output],
      detached: true,
    });
    children.push(child);
    return child.on('error', (error) => interruption.abort(error));
  }

  const group: ProcessGroup = {
    startServer: ({ name, command, args, env, readyPattern }, onOutput) =>
      new Promise((resolve) => {
        const child = spawnChild(command, args, env, 'pipe');
        let lastLines: string[] = [];
        let isReady = false;

        function handleLine(line: string): void {
          lastLines = [...lastLines, line].slice(-ERROR_LINE_COUNT);
          if (isReady) onOutput?.(`[${name}] ${line}`);
          isReady ||= readyPattern.test(line);
          if (isReady) resolve();
        }

        for (const input of [child.stdout, child.stderr]) {
          if (input !== null) createInterface({ input }).on('line', handleLine);
        }
        child.on('close', (exitCode) => {
          const message = `${name} exited with code ${exitCode}:\n${lastLines.join('\n')}`;
          interruption.abort(new Error(message));
        });
      }),

    async runCommand(command, args, env) {
      const [exitCode] = await once(spawnChild(command, args, env, 'inherit'), 'exit');
      return exitCode ?? 1;
    },
  };

  try {
    await Promise.race([task(group), once(interruption.signal, 'abort')]);
    if (interruption.signal.reason instanceof Error) throw interruption.signal.reason;
  } finally {
    interruption.abort(null);
    await Promise.all(children.map(stopProcess));
  }
}
