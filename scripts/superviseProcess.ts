import type { ChildProcess } from 'node:child_process';

const children = new Set<ChildProcess>();

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
process.on('exit', stopChildren);

/** When one supervised process ends, or this one is interrupted, all of them end. */
export function superviseProcess(child: ChildProcess): ChildProcess {
  children.add(child);
  return child.on('exit', (exitCode) => {
    children.delete(child);
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}
