import type {CategoryName} from '../config/categories';
import type {WRITTEN_MOMENTS} from '../config/moments';

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const SETTINGS = ['indoor', 'outdoor', 'either'] as const;
export const MESS_LEVELS = ['low', 'medium', 'high'] as const;
export const ADULT_ROLES = ['leads', 'joins', 'nearby'] as const;
export const LONG_KINDS = ['outing', 'project'] as const;
export const WEATHER = [
  'snow',
  'rain',
  'sunshine',
  'warmth',
  'nightfall',
] as const;
export const MATERIAL_GROUPS = [
  'home',
  'toys',
  'craft',
  'kitchen',
  'pantry',
  'recycling',
  'outdoors',
] as const;

export type Difficulty = (typeof DIFFICULTIES)[number];
export type Setting = (typeof SETTINGS)[number];
export type Mess = (typeof MESS_LEVELS)[number];
type AdultRole = (typeof ADULT_ROLES)[number];
type MaterialGroup = (typeof MATERIAL_GROUPS)[number];

export type Supply = {
  materialId: string;
  label: string;
  optional: boolean;
  /** Ids of materials that work in its place. */
  alternatives: string[];
  /** Only the adult handles it, so its minimum age does not bind the child. */
  adultOnly?: boolean;
};

export type Activity = {
  id: string;
  title: string;
  emoji: string;
  summary: string;
  description: string;
  category: CategoryName;
  skills: string[];
  benefits: string[];
  ageMin: number;
  ageMax: number;
  durationMin: number;
  setupMin: number;
  long?: (typeof LONG_KINDS)[number];
  /** What it has to wait for outside. */
  weather?: (typeof WEATHER)[number];
  difficulty: Difficulty;
  setting: Setting;
  playersMin: number;
  playersMax: number;
  mess: Mess;
  adult: AdultRole;
  moments: (typeof WRITTEN_MOMENTS)[number][];
  supplies: Supply[];
  /** Ids of the fixed warnings in `safety`, those of the supplies included. */
  hazards: string[];
  safety: string[];
  steps: string[];
  say: string[];
  easier: string;
  harder: string;
  /** A part for a child older than `ageMax`, worded as an instruction to them. */
  olderChild: string | null;
  /** Other names and themes that parents look for it by. Close matches read these. */
  keywords: string[];
};

export type Material = {
  id: string;
  label: string;
  group: MaterialGroup;
  aka: string[];
  hazards: string[];
  minAge: number;
  /** Nearly every home has it: part of the cupboard's one-tap start. */
  basic: boolean;
};

export type Catalogue = {
  activities: readonly Activity[];
  materials: readonly Material[];
  activityById: ReadonlyMap<string, Activity>;
  materialById: ReadonlyMap<string, Material>;
};

const byId = <T extends {id: string}>(items: readonly T[]) =>
  new Map(items.map(item => [item.id, item]));

export const catalogueOf = (
  activities: readonly Activity[],
  materials: readonly Material[],
): Catalogue => ({
  activities,
  materials,
  activityById: byId(activities),
  materialById: byId(materials),
});
