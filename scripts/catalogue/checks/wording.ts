import {YOUNGEST_AGE} from '../../../config/limits';
import {type Draft, type Passage, passagesIn} from '../draft';
import {type Fault, fault} from '../problem';
import {countSentences, readingGrade, sentencesOf, wordsOf} from '../text';

const MEASURES = {
  characters: (text: string) => [...text].length,
  words: (text: string) => wordsOf(text).length,
  sentences: countSentences,
};

const LIMITS: [
  key: string,
  least: number,
  most: number,
  keyof typeof MEASURES,
][] = [
  ['title', 1, 5, 'words'],
  ['title', 1, 32, 'characters'],
  ['summary', 1, 1, 'sentences'],
  ['summary', 1, 100, 'characters'],
  ['description', 2, 3, 'sentences'],
  ['description', 1, 50, 'words'],
  ['supplies', 1, 20, 'words'],
  ['steps', 1, 2, 'sentences'],
  ['steps', 1, 25, 'words'],
  ['say', 1, 10, 'words'],
  ['easier', 1, 1, 'sentences'],
  ['harder', 1, 1, 'sentences'],
  ['olderChild', 1, 2, 'sentences'],
  ['safetyNote', 1, 2, 'sentences'],
  ['keywords', 1, 8, 'words'],
];
const MOST_WORDS_IN_SENTENCE = 20;
const MOST_WORDS_TO_YOUNGEST = 4;
const HIGHEST_GRADE = 6;
const CHILD_JOINS_BY_STEP = 3;

const NOT_PROSE = ['title', 'supplies', 'keywords'];
const NOT_A_VERB =
  /^(an?|the|your?|they|their|it|we|this|these|that|there|every(one)?|if|when(ever)?|while|once|after|before|as|now|then|next|first|finally|for|with|in|on|at|to)\b(?!-)/i;
const NAMES_CHILD =
  /\b(child|they|them|their|together|each|side by side|invite|turns?|every(one|body)|both|players?)\b/i;
const METRIC = /\d ?(mm|cm|m|km|ml|g|kg|°?C)\b|\b((centi)?meter|liter)s?\b/;
const US_LENGTH_OR_HEAT =
  /\d[ -]?(inch(es)?|foot|feet|yards?|°?F)\b|\b(an|one) inch\b|\binches\b/;
const US_MEASURE =
  /\b(inch(es)?|foot|feet|(yard|mile|cup|(tea|table)spoon|ounce|pound|pint|quart|gallon)s?|oz)\b|\d ?°?F\b/;

function* lengthFaults(draft: Draft): Iterable<Fault> {
  for (const [key, least, most, unit] of LIMITS) {
    for (const {field, text} of passagesIn(draft, key)) {
      const count = MEASURES[unit](text);
      if (count < least || count > most) {
        const range = least === most ? most : `${least} to ${most}`;
        yield fault(
          field,
          `Its length in ${unit} is ${count}.`,
          `Make it ${range}.`,
        );
      }
    }
  }
}

function* sentenceFaults({field, text}: Passage): Iterable<Fault> {
  const longest = Math.max(...sentencesOf(text).map(MEASURES.words));
  if (longest > MOST_WORDS_IN_SENTENCE) {
    yield fault(
      field,
      `A sentence has ${longest} words.`,
      `Cut it to ${MOST_WORDS_IN_SENTENCE}.`,
    );
  }
  if (!/[.!?]["')]*$/.test(text)) {
    yield fault(
      field,
      'The sentence is not finished.',
      'End it with a period, and quote any text that holds " #".',
    );
  }
}

function* proseFaults({passages}: Draft): Iterable<Fault> {
  const prose = passages.filter(({key}) => !NOT_PROSE.includes(key));
  yield* prose.flatMap(passage => [...sentenceFaults(passage)]);
  const grade = readingGrade(prose.map(({text}) => text));
  if (grade > HIGHEST_GRADE) {
    yield fault(
      'all text',
      `The reading grade is ${grade.toFixed(2)}, above ${HIGHEST_GRADE}.`,
      'Use shorter words and sentences.',
    );
  }
}

function* instructionFaults(draft: Draft): Iterable<Fault> {
  for (const {field, text} of passagesIn(draft, 'steps', 'olderChild')) {
    if (NOT_A_VERB.test(text)) {
      yield fault(
        field,
        `It starts with "${wordsOf(text)[0]}".`,
        'Start with a verb.',
      );
    }
  }
  const opening = draft.activity.steps.slice(0, CHILD_JOINS_BY_STEP);
  if (!opening.some(step => NAMES_CHILD.test(step))) {
    yield fault(
      'steps',
      `The child has not joined by step ${CHILD_JOINS_BY_STEP}.`,
      'Say sooner what "your child" does.',
    );
  }
}

function* measureFaults({passages}: Draft): Iterable<Fault> {
  for (const {field, text} of passages.filter(({key}) => key !== 'keywords')) {
    if (
      METRIC.test(text) ? !US_MEASURE.test(text) : US_LENGTH_OR_HEAT.test(text)
    ) {
      yield fault(
        field,
        'A measure is in one system only.',
        'Give metric and US, as in "2 m (6 feet)".',
      );
    }
  }
}

function* sayFaults(draft: Draft): Iterable<Fault> {
  const {say, ageMin} = draft.activity;
  if (say.filter(line => line.includes('?')).length > 1) {
    yield fault(
      'say',
      'More than one line is a question.',
      'Turn the others into comments.',
    );
  }
  for (const {field, text} of passagesIn(draft, 'say')) {
    if (
      ageMin === YOUNGEST_AGE &&
      MEASURES.words(text) > MOST_WORDS_TO_YOUNGEST
    ) {
      yield fault(
        field,
        `This is too long for age ${ageMin}.`,
        `Use 1 to ${MOST_WORDS_TO_YOUNGEST} words.`,
      );
    }
    if (text.includes('"')) {
      yield fault(field, 'The app adds the quote marks.', 'Remove them.');
    }
  }
}

const keywordFaults = (draft: Draft) =>
  passagesIn(draft, 'keywords')
    .filter(({text}) => text !== text.toLowerCase())
    .map(({field, text}) =>
      fault(field, `"${text}" has capitals.`, 'Write it in lower case.'),
    );

export const wordingFaults = (draft: Draft): Fault[] =>
  [
    lengthFaults,
    proseFaults,
    instructionFaults,
    measureFaults,
    sayFaults,
    keywordFaults,
  ].flatMap(check => [...check(draft)]);
