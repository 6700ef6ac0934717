import * as v from 'valibot';
import bundledActivities from '../assets/catalogue/activities.json';
import bundledMaterials from '../assets/catalogue/materials.json';
import {type Catalogue, catalogueOf} from '../rules/activity';
import {activitySchema, materialSchema} from '../rules/activitySchema';
import {log} from '../utils/log';

const playableActivity = v.pipe(
  activitySchema,
  v.check(
    ({ageMin, ageMax, playersMin, playersMax, steps, say, safety}) =>
      ageMin <= ageMax &&
      playersMin <= playersMax &&
      steps.length > 0 &&
      say.length > 0 &&
      safety.length > 0,
  ),
);

function validRecords<Item extends {id: string}>(
  kind: string,
  records: readonly unknown[],
  schema: v.GenericSchema<unknown, Item>,
): Item[] {
  const byId = new Map<string, Item>();
  records.forEach((record, index) => {
    const skip = (why: string) =>
      log(`Skipped ${kind} ${index + 1} of the catalogue: ${why}.`);
    const result = v.safeParse(schema, record);
    if (!result.success) {
      skip(`invalid ${v.getDotPath(result.issues[0]) ?? 'record'}`);
    } else if (byId.has(result.output.id)) {
      skip('repeated id');
    } else {
      byId.set(result.output.id, result.output);
    }
  });
  return [...byId.values()];
}

export function readCatalogue(
  activitiesFile: {activities: readonly unknown[]},
  materialsFile: {materials: readonly unknown[]},
): Catalogue {
  return catalogueOf(
    validRecords('activity', activitiesFile.activities, playableActivity),
    validRecords('material', materialsFile.materials, materialSchema),
  );
}

export const loadCatalogue = (): Catalogue =>
  readCatalogue(bundledActivities, bundledMaterials);
