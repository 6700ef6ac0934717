import {join} from 'node:path';
import type * as v from 'valibot';
import {type Problem, problemsIn} from './problem';
import * as schemas from './schemas';
import {readYaml} from './yamlFile';

export const FILES = {
  materials: 'content/materials.yaml',
  materialWords: 'content/material-words.yaml',
  warnings: 'content/warnings.yaml',
  hazards: 'content/hazards.yaml',
  forbidden: 'content/forbidden-phrases.yaml',
  abilities: 'content/abilities.yaml',
  innocent: 'content/innocent-phrases.yaml',
  shipped: 'content/shipped-ids.yaml',
  retired: 'content/retired-ids.yaml',
};

/** Reads everything under content/ that activities are checked against. */
export function readLists(root: string) {
  const problems: Problem[] = [];
  function read<Item>(file: string, schema: v.GenericSchema<unknown, Item[]>) {
    const {value = [], faults} = readYaml(join(root, file), schema);
    problems.push(...problemsIn(file, undefined, faults));
    return value;
  }
  const materials = read(FILES.materials, schemas.materialsFile);
  const lists = {
    materials,
    materialById: new Map(materials.map(material => [material.id, material])),
    materialWords: read(FILES.materialWords, schemas.materialWordsFile),
    warnings: read(FILES.warnings, schemas.warningsFile),
    hazards: read(FILES.hazards, schemas.wordRulesFile),
    forbidden: read(FILES.forbidden, schemas.wordRulesFile),
    abilities: read(FILES.abilities, schemas.abilitiesFile),
    innocent: read(FILES.innocent, schemas.innocentPhrasesFile),
    shipped: read(FILES.shipped, schemas.shippedIdsFile),
    retired: read(FILES.retired, schemas.retiredIdsFile),
  };
  return {lists, problems};
}

export type Lists = ReturnType<typeof readLists>['lists'];

/** Those of the warnings that matter to an activity which starts at this age. */
export const warningsAt = (age: number, ids: string[], {warnings}: Lists) =>
  warnings
    .filter(({id, belowAge = Infinity}) => ids.includes(id) && age < belowAge)
    .map(({id}) => id);
