// npm runs this before it packs the project or installs it from a git URL, which both need a build.
import { spawnSync } from 'node:child_process';

// pnpm runs it too, as part of the install that the build itself starts.
if (!/pnpm/.test(process.env.npm_execpath ?? '')) {
  // The outer command's flags, such as --global, are not meant for the build's own install.
  const outerFlag = /^npm_config_(global|location|prefix|omit|force|dry_run|json|save.*|package_lock.*)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outerFlag.test(name)));
  // Standard output belongs to npm, which may be writing JSON to it.
  process.exitCode = spawnSync('npm', ['run', 'build'], { env, stdio: ['ignore', 2, 2] }).status ?? 1;
}
