import {runCli} from '../../src/cli/runCli.js';

export const NEW_PASSWORD = 'a long new password';

/** `errorMessage` is undefined when the command succeeds. */
export async function runCommandLine(
  commandLine: string,
  environment: NodeJS.ProcessEnv,
  password = NEW_PASSWORD,
) {
  const lines: string[] = [];
  const errorMessage = await runCli(commandLine.split(' '), {
    environment,
    printLine: line => lines.push(line),
    readPassword: async () => password,
    confirm: async () => false,
  }).catch((error: Error) => error.message);
  return {output: lines.join('\n'), errorMessage};
}
