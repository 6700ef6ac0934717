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

export function formatProblems(problems: Problem[]): string[] {
  const linesByHeading = new Map<string, Set<string>>();
  for (const {file, subject, field, what, cure} of problems) {
    const heading = subject ? `${file} (${subject})` : file;
    const lines = linesByHeading.get(heading) ?? new Set();
    linesByHeading.set(heading, lines.add(`  ${field}: ${what} ${cure}`));
  }
  return Array.from(linesByHeading, ([heading, lines]) =>
    [heading, ...lines].join('\n'),
  );
}
