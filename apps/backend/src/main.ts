import { Command } from 'commander';
import { version } from '../../../package.json';

const program = new Command('winery-guide')
  .description('A guide to local wineries, their tasting rooms and wine trails.')
  .version(version);

// Each command is loaded when it runs, so that a server holds none of the others' code.
program
  .command('serve')
  .description('serve the API and the app')
  .action(async () => (await import('./commands/serve')).serveCommand());

program
  .command('demo')
  .description('serve a fictional sample guide from a data folder of its own')
  .action(async () => (await import('./commands/demo')).demoCommand());

program
  .command('import')
  .description('add wineries from a CSV file, as drafts')
  .argument('<file>')
  .option('--publish', 'show them to visitors at once')
  .option('--dry-run', 'report what would be added, and add nothing')
  .action(async (file: string, options) => (await import('./commands/import')).importCommand(file, options));

program
  .command('admin')
  .description('make an administrator, reading the password from a prompt or standard input')
  .argument('<email>')
  .action(async (email: string) => (await import('./commands/admin')).adminCommand(email));

program
  .command('backup')
  .description('copy the embedded database, also while the server runs')
  .argument('<file>')
  .action(async (file: string) => (await import('./commands/backup')).backupCommand(file));

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
