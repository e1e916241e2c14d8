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
  .description('add wineries from a CSV or xlsx file, as drafts')
  .argument('<file>')
  .option('--publish', 'show them to visitors at once')
  .option('--update', 'also apply changed cells, except where staff have made their own edit')
  .option(
    '--column <heading=field>',
    'say what a column holds, or dismiss it with "ignore"; may be repeated',
    (choice: string, earlier: string[] = []) => [...earlier, choice],
  )
  .option('--dry-run', 'report what would happen, and write nothing')
  .option('--all', 'list every remark, however many')
  .action(async (file: string, options) => (await import('./commands/import')).importCommand(file, options));

program
  .command('export')
  .description('write the wineries as a sheet that import reads back')
  .argument('<file>', 'ending in .csv or .xlsx')
  .action(async (file: string) => (await import('./commands/export')).exportCommand(file));

program
  .command('region')
  .description('take roads, streets and addresses from an OpenStreetMap extract')
  .argument('<file>', 'an .osm.pbf file')
  .action(async (file: string) => (await import('./commands/region')).regionCommand(file));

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
