/** Runs `attempt` now, and again `delayMs` after each run has finished, until the returned function is called. */
export function startRepeating(
    attempt: () => Promise<void>,
    delayMs: number,
): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    async function runAttempt() {
        await attempt();
        if (!isStopped) {
            timer = setTimeout(runAttempt, delayMs);
        }
    }

    void runAttempt();
    return () => {
        isStopped = true;
        clearTimeout(timer);
    };
}
