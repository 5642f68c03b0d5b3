import {parseArgs, type ParseArgsConfig} from 'node:util';
import type {z} from 'zod';
import {StartupError} from '../runtime/startupError.js';

export type CliContext = {
  environment: NodeJS.ProcessEnv;
  printLine: (line: string) => void;
  readPassword: () => Promise<string>;
  confirm: (question: string) => Promise<boolean>;
};

export type CliCommand = {
  /** The words that select the command, such as "operator create". */
  name: string;
  argumentUsage?: string;
  summary: string;
  /** Rejects with a StartupError for anything that the administrator can fix. */
  run: (context: CliContext, args: string[]) => Promise<void>;
};

/** Parses strictly: an unknown option, or a positional argument beyond `positionalCount`, is an error. */
export function parseArguments<Options extends ParseArgsConfig['options']>(
  args: string[],
  positionalCount: number,
  options: Options,
) {
  try {
    const parsed = parseArgs({args, options, allowPositionals: true});
    if (parsed.positionals.length !== positionalCount) {
      throw new Error(
        `Expected ${positionalCount} positional argument(s), received ${parsed.positionals.length}`,
      );
    }
    return parsed;
  } catch (error) {
    throw new StartupError(`${error}. Run with --help for the usage.`);
  }
}

export function parseValue<Value>(
  label: string,
  schema: z.ZodType<Value>,
  value: unknown,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const causes = result.error.issues.map(issue => issue.message);
    throw new StartupError(`Invalid ${label}. ${causes.join('; ')}`);
  }
  return result.data;
}
