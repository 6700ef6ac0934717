import {catalogueOf} from '../../rules/activity';
import {createSearch} from '../../rules/search/search';
import {fitsAges} from '../../rules/together';

const MATERIALS = [
  {id: 'flashlight', label: 'Flashlight', aka: ['torch']},
  {
    id: 'paint',
    label: 'Washable paint',
    aka: ['finger paint', 'tempera paint'],
  },
  {id: 'paper', label: 'Paper', aka: []},
  {id: 'glue', label: "Children's glue", aka: ['PVA']},
  {id: 'soft-ball', label: 'Large soft ball', aka: []},
  {id: 'sticks', label: 'Sticks', aka: ['twigs']},
];

const PLAIN = {
  emoji: '🔹',
  summary: '',
  description: '',
  category: 'Think and solve',
  skills: [],
  keywords: [],
  supplies: [],
  moments: [],
  ageMin: 1,
  ageMax: 7,
  olderChild: null,
  durationMin: 20,
  setupMin: 5,
  difficulty: 'medium',
  setting: 'indoor',
  playersMin: 2,
  playersMax: 2,
  mess: 'low',
  adult: 'joins',
};

export const supply = (materialId, fields) => ({
  materialId,
  label: '',
  optional: false,
  alternatives: [],
  ...fields,
});

/** A catalogue of activities that are plain in all but the fields given. */
export const smallCatalogue = activities =>
  catalogueOf(
    activities.map((fields, i) => ({...PLAIN, id: `${i}`, ...fields})),
    MATERIALS,
  );

export const scopeFor = ({age, allowed = () => true} = {}) => ({
  allowed,
  fits: activity =>
    fitsAges(activity, age ? {youngest: age, oldest: age} : null),
});

export function finderFor(catalogue) {
  const search = createSearch(catalogue);
  return (query, options) => search.find(query, scopeFor(options));
}

export const searching = activities => finderFor(smallCatalogue(activities));

export const titles = (activities = []) => activities.map(({title}) => title);
