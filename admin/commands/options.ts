import { resolve } from 'node:path';

import { InvalidArgumentError, Option } from 'commander';

import { ValueError } from '../parsing/problems';
import { normalizeText, UNKNOWN_CONVENTIONS, type ValueParser } from '../parsing/textValues';

export interface ProjectOptions {
  project: string;
}

/** Lets an argument take the same spellings as a cell of an imported file. */
export function toArgumentParser<Value>(parseValue: ValueParser<Value>): (text: string) => Value {
  return (text) => {
    try {
      return parseValue(normalizeText(text), UNKNOWN_CONVENTIONS);
    } catch (error) {
      throw error instanceof ValueError ? new InvalidArgumentError(error.message) : error;
    }
  };
}

function parseProjectId(text: string): string {
  // The Admin SDK would replace an empty id by the project of the environment.
  if (text === '') throw new InvalidArgumentError('The project id is empty.');
  return text;
}

export function createProjectOption(): Option {
  return new Option('--project <id>', 'Firebase project; a "demo-" id selects the emulators')
    .argParser(parseProjectId)
    .makeOptionMandatory();
}

/** `npm run` starts in the repository's root; INIT_CWD is the directory where it was typed. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
