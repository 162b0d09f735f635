const GRACE_MS = 30_000;

/** On SIGINT or SIGTERM, runs `stop` and exits. A repeat is ignored: under npm, Ctrl-C arrives twice. */
export function onStopSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), GRACE_MS);
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
