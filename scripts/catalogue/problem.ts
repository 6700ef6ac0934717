import {groupBy, sumOf} from '../../utils/lists';

/** What is wrong with one field, and what the writer can do about it. */
export type Fault = {field: string; what: string; cure: string};

export type Problem = Fault & {
  file: string;
  /** The activity's title, or the material's label. */
  subject?: string;
};

export const fault = (field: string, what: string, cure: string): Fault => ({
  field,
  what,
  cure,
});

export const problemsIn = (
  file: string,
  subject: string | undefined,
  faults: Iterable<Fault>,
): Problem[] => Array.from(faults, found => ({...found, file, subject}));

/** Counts from 1, as a writer would: "steps 2" is the second step. */
export const itemOf = (field: string, index: number) => `${field} ${index + 1}`;

const headingOf = ({file, subject}: Problem) =>
  subject ? `${file} (${subject})` : file;

const lineOf = ({field, what, cure}: Fault) => `  ${field}: ${what} ${cure}`;

/** A paragraph for each subject, then the verdict. */
export function reportOf(problems: Problem[]): string[] {
  const subjects = Array.from(
    groupBy(problems, headingOf),
    ([heading, own]) => ({
      heading,
      lines: new Set(own.map(lineOf)),
    }),
  );
  const count = sumOf(subjects, ({lines}) => lines.size);
  return [
    ...subjects.map(({heading, lines}) => [heading, ...lines].join('\n')),
    count > 0
      ? `Problems to fix: ${count}. Nothing was written.`
      : 'No problems.',
  ];
}
