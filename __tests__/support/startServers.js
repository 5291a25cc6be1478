import {fork} from 'node:child_process';
import {once} from 'node:events';

/** A real server for each Jest worker, since a test may move its clock. */
export default async ({maxWorkers}) => {
  const child = fork(`${__dirname}/serverProcess.js`, [maxWorkers]);
  const exit = once(child, 'exit');
  globalThis.stopServers = () => {
    if (child.connected) {
      child.disconnect();
    }
    return exit;
  };
  const [report] = await Promise.race([once(child, 'message'), exit]);
  if (!report?.servers) {
    await globalThis.stopServers();
    throw new Error(report?.failure ?? 'The test servers did not start');
  }
  process.env.TEST_SERVERS = JSON.stringify(report.servers);
};
