import {GOOD, refusalsOf, withStep} from './project';

const sentence = words => `Go${' on'.repeat(words - 1)}.`;
const steps = count =>
  Array.from({length: count}, (_, index) => `Show your child face ${index}.`);

test.each([1, 2, 3, 4, 5, 6, 7])('a good activity passes at age %i', ageMin => {
  expect(refusalsOf({ageMin})).toBe('');
});

test.each([
  ['summary: This field is missing', {summary: undefined}],
  ['sumary: There is no such field', {sumary: 'Oops.'}],
  ['title: "" does not fit', {title: '  '}],
  ['id: "Copy_Me" does not fit', {id: 'Copy_Me'}],
  ['ageMin: 0 does not fit', {ageMin: 0}],
  ['ageMax: 8 does not fit', {ageMax: 8}],
  ['durationMin: 2.5 does not fit here. Write a whole', {durationMin: 2.5}],
  [
    'mess: "some" does not fit here. Write one of: low, medium, high',
    {mess: 'some'},
  ],
  ['moments: This is empty. Write a list', {moments: null}],
  ['skills 2: "Flying" does not fit', {skills: ['Playing together', 'Flying']}],
  ['skills: The list has 1', {skills: ['Playing together']}],
  ['skills: The list has 4', {skills: [...GOOD.skills, 'Balance', 'Stories']}],
  ['skills: The list repeats', {skills: [...GOOD.skills, 'Memory']}],
  ['skills: The first skill is not from', {skills: ['Memory', 'Stories']}],
  ['benefits: The list has 1', {benefits: ['It is fun.']}],
  ['keywords: The list has 2', {keywords: ['faces', 'mimic']}],
  ['keywords 1: "Faces" has capitals', {keywords: ['Faces', 'mimic', 'copy']}],
  [
    'keywords 1: 123 does not fit here. Put double quotes around it.',
    {keywords: [123]},
  ],
  ['ageMax: It is below ageMin', {ageMax: 2}],
  ['playersMax: It is below playersMin', {playersMax: 1}],
  ['playersMin: 1 means', {playersMin: 1}],
  ['olderChild: No child in the app is older', {olderChild: 'Wink.'}],
  ['olderChild: It starts with "The"', {ageMax: 5, olderChild: 'The end.'}],
  ['durationMin: 16 minutes is past the cap', {ageMin: 1, durationMin: 16}],
  ['durationMin: 61 minutes is past the cap', {ageMin: 7, durationMin: 61}],
  ['long: 30 minutes is within the cap', {durationMin: 30, long: 'project'}],
  ['setupMin: That is too much setup', {durationMin: 10, setupMin: 3}],
  ['emoji: 🪁 is from Emoji 12', {emoji: '🪁'}],
  ['emoji: 🧑‍🍳 is from Emoji 12.1', {emoji: '🧑‍🍳'}],
  ['emoji: "😀😀" is not a single emoji', {emoji: '😀😀'}],
  ['title: Its length in words is 6', {title: 'A B C D E F'}],
  ['title: Its length in characters is 33', {title: 'A'.repeat(33)}],
  ['summary: Its length in sentences is 2', {summary: 'Smile. Then wink.'}],
  [
    'summary: Its length in characters is 101',
    {summary: `${'A'.repeat(100)}.`},
  ],
  ['description: Its length in sentences is 1', {description: 'It is fun.'}],
  [
    'description: Its length in words is 51',
    {description: `${sentence(17)} `.repeat(3)},
  ],
  ['steps: The list has 2', {steps: steps(2)}],
  ['steps: The list has 5. Give 3 to 4', {ageMin: 1, steps: steps(5)}],
  ['steps: The list has 8. Give 3 to 7', {ageMin: 7, steps: steps(8)}],
  ['steps: The child has not joined', {steps: ['Smile.', 'Wink.', 'Nod.']}],
  ['steps 2: Its length in sentences is 3', withStep('Smile. Wink. Nod.')],
  [
    'steps 2: Its length in words is 26',
    withStep(`${sentence(13)} `.repeat(2)),
  ],
  [
    'steps 2: Its length in sentences is 3',
    withStep('Say "B" first. Wink. Say "D" too.'),
  ],
  ['steps 2: A sentence has 21 words', withStep(sentence(21))],
  ['steps 2: It starts with "Your"', withStep('Your child winks.')],
  ['steps 2: The sentence is not finished', withStep('Show face')],
  ['steps 2: A measure is in one system', withStep('Sit 2 m apart.')],
  ['steps 2: A measure is in one system', withStep('Sit 6 feet apart.')],
  ['say: The list has 1', {say: ['Wow!']}],
  ['say: More than one line is a question', {say: ['Who?', 'Me?']}],
  ['say 1: Its length in words is 11', {say: [sentence(11), 'Wow!']}],
  ['say 1: This is too long for age 1', {ageMin: 1, say: [sentence(5), 'Oh!']}],
  ['say 1: The app adds the quote marks', {say: ['"Wow!"', 'Oh!']}],
  ['easier: Its length in sentences is 2', {easier: 'Smile. Wink.'}],
  ['harder: Its length in sentences is 2', {harder: 'Smile. Wink.'}],
  ['safetyNote: There is no safety line', {safetyNote: undefined}],
  [
    'all text: The reading grade is',
    {
      description:
        'Reciprocal imitation facilitates sophisticated interpersonal communication capabilities. '.repeat(
          3,
        ),
    },
  ],
  ['hazards: "W-lava" is not a known warning', {hazards: ['W-lava']}],
  ['hazards: Outdoor play needs a warning', {setting: 'outdoor'}],
  ['hazards: Active play indoors needs a warning', {moments: ['energy']}],
])('refuses with %s', (refusal, changes) => {
  expect(refusalsOf(changes)).toContain(refusal);
});

test.each([
  ['a flagged project', {durationMin: 90, long: 'project'}],
  ['the longest step', withStep(`${sentence(20)} ${sentence(5)}`)],
  [
    'speech inside a sentence',
    withStep('Say "Ready? Set. Go!" and wink. Nod.'),
  ],
  ['both measures', withStep('Sit 1.5 m (5 feet) apart.')],
  ['an emoji from Emoji 11', {emoji: '🧸'}],
  ['an emoji without its color selector', {emoji: '\u{1f590}'}],
])('accepts %s', (_name, changes) => {
  expect(refusalsOf(changes)).toBe('');
});
