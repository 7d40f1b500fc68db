import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

let child: ChildProcess;
const waiting: ((answer: any) => void)[] = [];

beforeAll(async () => {
  child = fork(join(__dirname, 'server-process.mts'), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  await once(child, 'message');
  child.on('message', ({ id, answer }: any) => waiting[id](answer));
});

afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});

function ask(question: string, details?: unknown): Promise<any> {
  return new Promise((resolve) => child.send({ id: waiting.push(resolve) - 1, question, details }));
}

export const server = {
  now: Date.now,
  url: () => ask('url'),
  send: (call: unknown) => ask('send', call),
  setupLink: () => ask('setupLink'),
  deviceTokensOf: (userId: string) => ask('deviceTokensOf', userId),
};
