/** Runs one task at a time. Callers that arrive while a task is waiting share that task. */
export class SerialTaskQueue {
  private lastRun: Promise<void> = Promise.resolve();
  private hasWaitingTask = false;

  /** `task` must not reject. Resolves when a run that started after this call has finished. */
  enqueue(task: () => Promise<void>): Promise<void> {
    if (!this.hasWaitingTask) {
      this.hasWaitingTask = true;
      this.lastRun = this.lastRun.then(() => {
        this.hasWaitingTask = false;
        return task();
      });
    }
    return this.lastRun;
  }
}
