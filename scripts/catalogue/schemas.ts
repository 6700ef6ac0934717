// The files under content/, as writers write them.
import * as v from 'valibot';
import {SKILLS} from '../../config/categories';
import {
  ACTIVITY_FIELDS,
  AGE,
  MATERIAL_FIELDS,
  SUPPLY_FIELDS,
  TEXT,
} from '../../services/catalogueFields';
import {entriesOf, schemaOf} from './fieldSchemas';
import {phrases} from './phrases';

const text = schemaOf<string>(TEXT);
const age = schemaOf<number>(AGE);
const slug = v.pipe(
  v.string(),
  v.regex(/^[a-z\d]+(-[a-z\d]+)*$/, 'Use lower-case words joined by hyphens.'),
);
const flag = v.optional(v.boolean(), false);
const ids = v.optional(v.array(text), []);
const phraseList = v.pipe(
  v.string(),
  v.regex(
    /^\w[^,]*(,\s*\w[^,]*)*,?$/,
    'Start each phrase with a word, and put commas between phrases.',
  ),
  v.transform(phrases),
);
const reason = v.pipe(
  v.string(),
  v.regex(/\S\s+\S/, 'Give the reason in a few words.'),
);

export const activityFile = v.strictObject({
  ...v.omit(v.object(entriesOf(ACTIVITY_FIELDS)), ['category', 'safety'])
    .entries,
  id: slug,
  skills: v.array(v.picklist(SKILLS)),
  supplies: v.array(
    v.strictObject({
      ...entriesOf(SUPPLY_FIELDS),
      optional: flag,
      alternatives: ids,
    }),
  ),
  safetyNote: v.optional(text),
  exceptions: v.optional(
    v.array(
      v.strictObject({
        word: v.pipe(
          v.string(),
          v.regex(/^\w/, 'Give the word as the refusal quotes it.'),
        ),
        reason,
      }),
    ),
    [],
  ),
});

const fieldName = v.picklist([
  ...Object.keys(activityFile.entries),
  ...Object.keys(MATERIAL_FIELDS),
]);

export const materialsFile = v.array(
  v.strictObject({...entriesOf(MATERIAL_FIELDS), id: slug, basic: flag}),
);

export const warningsFile = v.array(
  v.strictObject({id: text, text, belowAge: v.optional(age)}),
);

const wordRule = v.pipe(
  v.strictObject({
    words: phraseList,
    when: v.optional(phraseList),
    unless: v.optional(phraseList),
    belowAge: v.optional(age),
    ban: v.optional(text),
    neverExcused: flag,
    minAge: v.optional(age),
    warnings: ids,
    adult: flag,
  }),
  v.check(
    ({ban, minAge, warnings, adult}) =>
      Boolean(ban || minAge || warnings.length || adult),
    'Say what the words call for: ban, minAge, warnings or adult.',
  ),
);

export const wordRulesFile = v.pipe(
  v.array(v.strictObject({topic: text, rules: v.array(wordRule)})),
  v.transform(topics =>
    topics.flatMap(({topic, rules}) => rules.map(rule => ({...rule, topic}))),
  ),
);

export const abilitiesFile = v.array(
  v.pipe(
    v.strictObject({
      ability: text,
      minAge: age,
      words: v.optional(phraseList),
      verbs: v.optional(phraseList),
      onlyIn: v.optional(fieldName),
    }),
    v.check(
      ({words, verbs}) => Boolean(words ?? verbs),
      'Give its words or its verbs.',
    ),
  ),
);

export const innocentPhrasesFile = v.array(
  v.strictObject({
    words: phraseList,
    phrases: phraseList,
    onlyIn: v.optional(fieldName),
    reason,
  }),
);

export const materialWordsFile = v.array(
  v.strictObject({words: phraseList, materials: v.array(text)}),
);

export const shippedIdsFile = v.nullish(v.array(slug), []);

export const retiredIdsFile = v.nullish(
  v.array(v.strictObject({id: slug, reason})),
  [],
);

export type Written = v.InferOutput<typeof activityFile>;
export type WordRule = v.InferOutput<typeof wordRulesFile>[number];
