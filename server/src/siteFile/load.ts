import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {parseEnvironment} from '../runtime/config.js';
import {StartupError} from '../runtime/startupError.js';
import {findReferenceIssues} from './references.js';
import {siteFileSchema, type SiteFile, type SiteFileIssue} from './schema.js';

const environmentSchema = z.object({SITE_CONFIG_PATH: z.string().min(1)});

/** Reads the file that SITE_CONFIG_PATH names. The error lists each problem with its path and value. */
export function loadSiteFile(environment: NodeJS.ProcessEnv): SiteFile {
  const {SITE_CONFIG_PATH: filePath} = parseEnvironment(
    environmentSchema,
    environment,
  );
  const result = siteFileSchema.safeParse(readJsonFile(filePath), {
    reportInput: true,
  });
  const issues = result.success
    ? findReferenceIssues(result.data)
    : result.error.issues;
  if (!result.success || issues.length > 0) {
    throw new StartupError(
      [`Invalid site file ${filePath}:`, ...issues.map(formatIssue)].join('\n'),
    );
  }
  return result.data;
}

function readJsonFile(filePath: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new StartupError(`Cannot read site file ${filePath}: ${error}`);
  }
}

function formatIssue({path, message, input}: SiteFileIssue): string {
  // An object, or a URL with user information, could put a misplaced secret in the log.
  const isPrintable =
    input !== undefined && (typeof input !== 'object' || input === null);
  const valueText = isPrintable
    ? ` = ${JSON.stringify(input).replace(/\/\/.*@/, '//***@')}`
    : '';
  return `  ${z.core.toDotPath(path) || '(top level)'}${valueText}: ${message}`;
}
