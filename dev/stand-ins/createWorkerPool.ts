type WorkerReply<Result> = { result: Result } | { errorMessage: string };

/** Returns a function that sends a request to the least busy worker, with a port for its reply. */
export function createWorkerPool<Result>(workers: Worker[]): (request: unknown) => Promise<Result> {
  const pendingCounts = workers.map(() => 0);

  return async (request) => {
    const workerIndex = pendingCounts.indexOf(Math.min(...pendingCounts));
    const { port1, port2 } = new MessageChannel();
    pendingCounts[workerIndex] += 1;
    workers[workerIndex].postMessage(request, [port2]);
    const { data: reply } = await new Promise<MessageEvent<WorkerReply<Result>>>((resolve) => {
      port1.onmessage = resolve;
    });
    pendingCounts[workerIndex] -= 1;
    port1.close();
    if ('errorMessage' in reply) {
      throw new Error(reply.errorMessage);
    }
    return reply.result;
  };
}
