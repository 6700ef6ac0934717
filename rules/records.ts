export type Child = {
  id: string;
  name: string;
  /** From 1 to 12. */
  birthMonth: number;
  birthYear: number;
  /** An emoji, a color such as `#4ECDC4`, or empty when none was chosen. */
  avatar: string;
  createdAt: string;
};

export type HistoryEntry = {
  id: string;
  childId: string;
  activityId: string;
  /** Local time with its offset. The entry's day is the date written here. */
  completedAt: string;
  rating: number | null;
  note: string | null;
};

export type Favorite = {activityId: string; pinnedAt: string};

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export type Settings = {
  selectedChildId: string | null;
  /** The other children who are playing along with the selected one. */
  companionIds: string[];
  theme: ThemeChoice;
  onboarded: boolean;
  schemaVersion: number;
};

/** "Not for us": the activity stays out of this child's suggestions. */
export type Dismissal = {childId: string; activityId: string};

/** How far the family has got with an activity. It lasts for the day. */
export type Progress = {
  activityId: string;
  updatedAt: string;
  /** Material ids of the ticked supplies. */
  supplies: string[];
  /** Positions of the ticked steps. */
  steps: number[];
  /** Whether play mode has got past the supplies and safety. */
  started: boolean;
  /** In a plan, the ids of the activities that follow this one. */
  upNext?: string[];
  /** When the timer runs out, while one is set. */
  timerEndsAt?: string;
};

/** Everything that a family stores, by storage key. */
export type Family = {
  children: readonly Child[];
  history: readonly HistoryEntry[];
  favorites: readonly Favorite[];
  settings: Settings;
  /** Ids of the materials that the home has. */
  cupboard: readonly string[];
  dismissals: readonly Dismissal[];
  progress: readonly Progress[];
};
