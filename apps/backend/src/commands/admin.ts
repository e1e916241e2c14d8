import { registrationSchema } from '@winery-guide/schemas';
import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { makeAdmin } from '../controllers/people';
import { validated } from '../refusal';
import { openServices } from '../services';

/** A terminal is asked twice and shows nothing typed; otherwise the first line of input is the password. */
async function readPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  const reader = createInterface({ input: process.stdin, output: nowhere, terminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();
  const ask = async (prompt: string): Promise<string> => {
    if (terminal) process.stderr.write(prompt);
    const { value, done } = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (done) throw new Error('No password was given.');
    return value;
  };
  try {
    const password = await ask('Password: ');
    if (terminal && password !== (await ask('Password again: '))) throw new Error('The passwords differ.');
    return password;
  } finally {
    reader.close();
  }
}

export async function adminCommand(address: string): Promise<void> {
  const { email } = validated(registrationSchema.pick({ email: true }), { email: address });
  const { password } = validated(registrationSchema.pick({ password: true }), {
    password: await readPassword(),
  });
  const services = await openServices();
  try {
    await makeAdmin(services, email, password);
    console.log(`${email} is an administrator, with the password that you gave.`);
  } finally {
    await services.close();
  }
}
