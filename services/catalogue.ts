import bundledActivities from '../assets/catalogue/activities.json';
import bundledMaterials from '../assets/catalogue/materials.json';
import {
  catalogueOf,
  type Activity,
  type Catalogue,
  type Material,
} from '../rules/activity';
import {log} from '../utils/log';
import {faultInActivity, faultInMaterial} from './catalogueFields';

function validRecords<Item extends {id: string}>(
  kind: string,
  records: readonly unknown[],
  faultIn: (record: unknown) => string | undefined,
): Item[] {
  const byId = new Map<string, Item>();
  records.forEach((record, index) => {
    const skip = (why: string) =>
      log(`Skipped ${kind} ${index + 1} of the catalogue: ${why}.`);
    const fault = faultIn(record);
    const item = record as Item;
    if (fault) {
      skip(`invalid ${fault}`);
    } else if (byId.has(item.id)) {
      skip('repeated id');
    } else {
      byId.set(item.id, item);
    }
  });
  return [...byId.values()];
}

export function readCatalogue(
  activitiesFile: {activities: readonly unknown[]},
  materialsFile: {materials: readonly unknown[]},
): Catalogue {
  return catalogueOf(
    validRecords<Activity>(
      'activity',
      activitiesFile.activities,
      faultInActivity,
    ),
    validRecords<Material>(
      'material',
      materialsFile.materials,
      faultInMaterial,
    ),
  );
}

export const loadCatalogue = (): Catalogue =>
  readCatalogue(bundledActivities, bundledMaterials);
