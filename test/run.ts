import { CommandError, getBinaryPath, runCommand, runProcess } from '@/scripts/command';

import { checkIndexCoverage, clearIndexUsage, recordIndexUsage } from './emulator/indexCoverage';
import { PROJECT_ID } from './emulator/stack';
import { provideTestStack, REUSE_FLAG, type StackLevel } from './emulator/testStack';

interface Suite {
  needs: StackLevel;
  run: (args: string[]) => Promise<void>;
}

function runJest(projects: string[], args: string[]): Promise<void> {
  return runProcess(getBinaryPath('jest'), [...args, '--selectProjects', ...projects]);
}

async function runEndToEndTests(args: string[]): Promise<void> {
  await runProcess(getBinaryPath('playwright'), ['test', '--config', 'test/e2e', ...args]);
  await recordIndexUsage(PROJECT_ID);
}

async function runBuildTests(args: string[]): Promise<void> {
  await runProcess('npm', ['run', '--silent', 'build']);
  await runJest(['build'], args);
}

const SUITES: Record<string, Suite> = {
  unit: { needs: 'none', run: (args) => runJest(['unit', 'ios', 'android'], args) },
  server: { needs: 'database', run: (args) => runJest(['server'], args) },
  e2e: { needs: 'app', run: runEndToEndTests },
  build: { needs: 'none', run: runBuildTests },
};

function selectSuites(name: string | undefined): Suite[] {
  if (name === undefined) return Object.values(SUITES);
  if (Object.hasOwn(SUITES, name)) return [SUITES[name]];
  throw new CommandError(`Unknown suite "${name}". Choose from: ${Object.keys(SUITES).join(', ')}`);
}

runCommand(async () => {
  const [suiteName, ...args] = process.argv.slice(2).filter((arg) => arg !== REUSE_FLAG);
  const suites = selectSuites(suiteName);
  const levels = suites.map((suite) => suite.needs);
  const usesFirestore = levels.some((level) => level !== 'none');

  await provideTestStack(levels, process.argv.includes(REUSE_FLAG));
  if (usesFirestore) clearIndexUsage();
  for (const suite of suites) await suite.run(args);
  if (usesFirestore) checkIndexCoverage({ isCompleteRun: args.length === 0 });
});
