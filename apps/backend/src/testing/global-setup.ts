import { execFileSync } from 'node:child_process';

export const setup = () => void execFileSync('npm', ['run', 'gazetteer']);
