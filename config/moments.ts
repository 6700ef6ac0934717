/** The moments that a writer can give an activity. */
export const WRITTEN_MOMENTS = [
  'energy',
  'cooking',
  'waiting',
  'car',
  'bedtime',
  'lying-down',
  'bath',
] as const;

/** In the order of their chips. "Nothing needed" follows from the supplies. */
export const MOMENT_IDS = ['nothing-needed', ...WRITTEN_MOMENTS] as const;

export type Moment = (typeof MOMENT_IDS)[number];

export const MOMENTS: Record<Moment, {label: string; emoji: string}> = {
  'nothing-needed': {label: 'Nothing needed', emoji: '🙌'},
  energy: {label: 'Burn energy', emoji: '⚡'},
  cooking: {label: 'While I cook', emoji: '🍳'},
  waiting: {label: 'Waiting', emoji: '⏳'},
  car: {label: 'In the car', emoji: '🚗'},
  bedtime: {label: 'Bedtime', emoji: '🌙'},
  'lying-down': {label: 'Lying down', emoji: '🛋️'},
  bath: {label: 'Bath time', emoji: '🛁'},
};
