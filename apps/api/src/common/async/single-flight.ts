/** Makes concurrent callers with the same key share one execution of a task. */
export class SingleFlight {
  private readonly pendingTasks = new Map<string, Promise<unknown>>();

  /** Tasks that share a `key` must have the same result type. */
  run<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const pendingTask = this.pendingTasks.get(key) as Promise<Result> | undefined;
    if (pendingTask) return pendingTask;

    const startedTask = task().finally(() => this.pendingTasks.delete(key));
    this.pendingTasks.set(key, startedTask);
    return startedTask;
  }
}
