import type {Hue} from './theme';

export const CATEGORY_NAMES = [
  'Move',
  'Make',
  'Talk and read',
  'Numbers and shapes',
  'Discover',
  'Pretend and music',
  'Think and solve',
  'Feelings and family',
] as const;

export type CategoryName = (typeof CATEGORY_NAMES)[number];

type Category = {emoji: string; hue: Hue; blurb: string; skills: string[]};

export const CATEGORIES: Record<CategoryName, Category> = {
  Move: {
    emoji: '🤸',
    hue: 'blue',
    blurb: 'Run, balance, throw',
    skills: ['Running and jumping', 'Balance', 'Throwing and catching'],
  },
  Make: {
    emoji: '🎨',
    hue: 'pink',
    blurb: 'Draw, stick, build',
    skills: ['Hand control', 'Drawing and creating', 'Building'],
  },
  'Talk and read': {
    emoji: '📚',
    hue: 'purple',
    blurb: 'Words and stories',
    skills: ['Talking and listening', 'Stories', 'Sounds and letters'],
  },
  'Numbers and shapes': {
    emoji: '🔷',
    hue: 'yellow',
    blurb: 'Count, sort, measure',
    skills: ['Counting', 'Sorting and patterns', 'Shapes and measuring'],
  },
  Discover: {
    emoji: '🔍',
    hue: 'green',
    blurb: 'Look, touch, test',
    skills: ['Using the senses', 'Experimenting', 'Noticing nature'],
  },
  'Pretend and music': {
    emoji: '🎭',
    hue: 'orchid',
    blurb: 'Imagine, sing, dance',
    skills: ['Imagination', 'Singing', 'Rhythm and dance'],
  },
  'Think and solve': {
    emoji: '🧩',
    hue: 'amber',
    blurb: 'Puzzles and memory',
    skills: ['Memory', 'Focus and self-control', 'Problem solving'],
  },
  'Feelings and family': {
    emoji: '🤗',
    hue: 'teal',
    blurb: 'Calm, care, help',
    skills: [
      'Feelings and calming',
      'Playing together',
      'Helping and self-care',
    ],
  },
};

export const SKILLS = CATEGORY_NAMES.flatMap(name => CATEGORIES[name].skills);

export const hueOfSkill = (skill: string): Hue =>
  Object.values(CATEGORIES).find(({skills}) => skills.includes(skill))?.hue ??
  'teal';
