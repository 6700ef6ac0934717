import {isUtf8} from 'node:buffer';
import {existsSync, readFileSync} from 'node:fs';
import * as v from 'valibot';
import {parse, YAMLParseError} from 'yaml';
import {type Fault, fault} from './problem';

const QUOTE_CURE =
  'Put double quotes around text that holds ": " or starts with a quote mark or symbol.';

const NOT_UNICODE = fault(
  'file',
  'It was saved in a form that cannot hold emoji.',
  'Save it as plain text, in UTF-8.',
);

const KINDS: Record<string, string> = {
  string: 'text',
  boolean: 'true or false',
  array: 'a list, or [] for an empty one',
  strict_object: 'fields, as in docs/writing-activities.md',
};

const straighten = (text: string) =>
  text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/…/g, '...');

const tidy = (_key: unknown, value: unknown) =>
  typeof value === 'string'
    ? straighten(value).normalize().replace(/\s+/g, ' ').trim()
    : value;

const isUtf16 = (bytes: Buffer) => bytes[0] === 0xff && bytes[1] === 0xfe;

/** Drops a byte order mark, and the invisible marks of a word processor. */
const decode = (bytes: Buffer) =>
  new TextDecoder(isUtf16(bytes) ? 'utf-16le' : 'utf-8')
    .decode(bytes)
    .replace(/\u00a0/g, ' ')
    .replace(/[\u00ad\u200b]/g, '');

/** A curly quote may be one of YAML's own, curled by a word processor, or text. */
function parseYaml(source: string): unknown {
  try {
    return parse(straighten(source), tidy, {logLevel: 'error'});
  } catch {
    return parse(source, tidy, {logLevel: 'error'});
  }
}

function syntaxFault(error: Error): Fault {
  const line = error instanceof YAMLParseError && error.linePos?.[0].line;
  return fault(
    line ? `line ${line}` : 'file',
    `This is not valid YAML (${error.message.split(/ at line |\n/)[0]}).`,
    `Give each field once, and indent with spaces. ${QUOTE_CURE}`,
  );
}

function cureFor(issue: v.BaseIssue<unknown>): string {
  if (issue.type === 'picklist') {
    return `Write one of: ${issue.expected}.`;
  }
  if (issue.type === 'string' && issue.input !== null) {
    return typeof issue.input === 'object'
      ? QUOTE_CURE
      : 'Put double quotes around it.';
  }
  return issue.type in KINDS ? `Write ${KINDS[issue.type]}.` : issue.message;
}

function shapeFault(issue: v.BaseIssue<unknown>): Fault {
  const keys = issue.path?.map(({key}) =>
    typeof key === 'number' ? key + 1 : key,
  );
  const field = keys?.join(' ') ?? 'file';
  if (issue.expected === 'never') {
    return fault(
      field,
      'There is no such field.',
      'Check its spelling, or remove it.',
    );
  }
  if (issue.input === undefined) {
    return fault(
      field,
      'This field is missing.',
      'Add it, as in docs/writing-activities.md.',
    );
  }
  const value =
    typeof issue.input === 'object' ? 'This' : JSON.stringify(issue.input);
  const what =
    issue.input === null ? 'This is empty.' : `${value} does not fit here.`;
  return fault(field, what, cureFor(issue));
}

export function readYaml<Schema extends v.GenericSchema>(
  path: string,
  schema: Schema,
): {value?: v.InferOutput<Schema>; faults: Fault[]} {
  if (!existsSync(path)) {
    return {faults: [fault('file', 'This file is missing.', 'Put it back.')]};
  }
  const bytes = readFileSync(path);
  if (!isUtf8(bytes) && !isUtf16(bytes)) {
    return {faults: [NOT_UNICODE]};
  }
  let data: unknown;
  try {
    data = parseYaml(decode(bytes));
  } catch (error) {
    return {faults: [syntaxFault(error as Error)]};
  }
  const result = v.safeParse(schema, data, {abortPipeEarly: true});
  return result.success
    ? {value: result.output, faults: []}
    : {faults: result.issues.map(shapeFault)};
}
