import {describe, expect, it} from 'vitest';
import {createTaskQueue} from '../../src/concurrency/taskQueue.js';

describe('createTaskQueue', () => {
  it('runs a high-priority task before the waiting ones', async () => {
    const runTask = createTaskQueue();
    const startedTasks: string[] = [];

    await Promise.all([
      runTask('low', async () => startedTasks.push('running')),
      runTask('low', async () => startedTasks.push('waiting')),
      runTask('high', async () => startedTasks.push('command')),
    ]);

    expect(startedTasks).toEqual(['running', 'command', 'waiting']);
  });

  it('continues after a task that throws', async () => {
    const runTask = createTaskQueue();

    const results = await Promise.allSettled([
      runTask('high', () => {
        throw new Error('Offline');
      }),
      runTask('low', async () => 'done'),
    ]);

    expect(results).toMatchObject([{status: 'rejected'}, {value: 'done'}]);
  });
});
