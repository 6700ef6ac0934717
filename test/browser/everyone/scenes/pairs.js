// Two things that sit side by side on a wide screen.

export const groups =
  (...names) =>
  app =>
    names.map(app.group);

export const firstCards = section => app =>
  [0, 1].map(place => app.cards(section).nth(place));
