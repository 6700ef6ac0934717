import type {Draft} from '../draft';
import {FILES, type Lists} from '../lists';
import {type Fault, fault} from '../problem';

const MOST_WARNINGS = 4;

export const unknownWarnings = (
  field: string,
  ids: string[],
  {warnings}: Lists,
) =>
  ids
    .filter(id => !warnings.some(warning => warning.id === id))
    .map(id =>
      fault(
        field,
        `"${id}" is not a known warning.`,
        `Use an id from ${FILES.warnings}.`,
      ),
    );

export function* warningFaults(
  {activity, written}: Draft,
  lists: Lists,
): Iterable<Fault> {
  const {hazards, safety, setting, moments, skills, supplies, adult} = activity;
  yield* unknownWarnings('hazards', written.hazards, lists);
  if (hazards.length > MOST_WARNINGS) {
    yield fault(
      'hazards',
      `With its supplies, this has ${hazards.length} warnings (${hazards.join(', ')}).`,
      `Simplify it until it needs at most ${MOST_WARNINGS}.`,
    );
  }
  if (safety.length === 0) {
    yield fault(
      'safetyNote',
      'There is no safety line.',
      'Add a safetyNote that is true of this activity.',
    );
  }
  if (setting === 'outdoor' && !hazards.includes('W-sun')) {
    yield fault('hazards', 'Outdoor play needs a warning.', 'Add W-sun.');
  }
  const isActive =
    moments.includes('energy') || skills.includes('Running and jumping');
  if (isActive && setting !== 'outdoor' && !hazards.includes('W-space')) {
    yield fault(
      'hazards',
      'Active play indoors needs a warning.',
      'Add W-space.',
    );
  }
  if (hazards.includes('W-car') && supplies.length > 0) {
    yield fault(
      'supplies',
      'A car game has no supplies: loose things fly in a crash.',
      'Play by voice and eyes only, or take it out of the car.',
    );
  }
  if (hazards.includes('W-water') && adult === 'nearby') {
    yield fault(
      'adult',
      "Near water, the adult stays within arm's reach.",
      'Write "joins" or "leads".',
    );
  }
}
