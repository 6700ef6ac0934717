/** Words that say nothing about which activity is wanted. */
export const FILLERS = `a, about, after, again, age, aged, all, almost, also,
  am, an, and, any, are, around, as, at, be, because, been, before, being,
  best, better, both, boy, but, by, can, cant, child, children, childrens,
  cool, could, cute, daughter, day, did, diy, do, does, doesnt, doing, dont,
  during, else, even, every, favorite, find, for, from, get, getting, girl,
  give, go, going, good, got, grandchild, grandchildren, granddaughter,
  grandkid, grandson, great, had, has, have, having, he, help me, her, here,
  hes, him, his, homemade, how, i, id, if, im, in, instead, into, involve,
  involving, is, it, its, ive, just, keep, keeping, kid, kiddo, kind of, learn,
  learning, leftover, less, let, like, little, little one, look for,
  looking for, lot, love, me, more, morning, afternoon, most, much, my, near,
  nearly, need, needed, nephew, new, nice, niece, now, obsessed, of, off, old,
  on, one, only, or, our, out, please, practice, practicing, really, related,
  right now, she, shes, should, show me, skill, so, some, son, still, stuck,
  stuff, suitable, take, teach, teaching, than, thanks, that, the, their, them,
  theme, themed, then, there, these, they, theyre, this, time, to, today,
  tomorrow, tonight, too, try, up, us, use, using, very, want, was, way, we,
  weekend, were, what, when, where, which, while, who, will, with, wont,
  work on, would, you, your, youre, friendly, no screen, screen free, no tv,
  without screen, before school, after school, after work, after daycare,
  after nursery, after dinner, after lunch, before breakfast, before lunch,
  school holidays`;

/** Words that only break ties, unless nothing else names a topic: "make slime". */
export const MINOR_WORDS = `make, making, made, create, build, empty, spare,
  big, large, small, tiny, giant, classic, traditional, together, help, toy,
  household, home, house, item, over, under`;

/** Fillers that, with nothing else to go on, still ask for something to do. */
export const ANYTHING = `activity, activities, anything, bored, boredom,
  boredom buster, entertain, entertainment, fun, game, idea, play, playing,
  playtime, something, suggestion, surprise me, thing, to do, what can we do,
  kill time, to kill, to spare`;

/** These rule out whatever comes next. */
export const NEGATIONS = `no, not, non, without, except, zero, avoid, hate,
  nothing, dont have, havent got, dont want, doesnt like, dont like,
  ran out of, doesnt need, dont need, doesnt involve, dont involve, isnt,
  arent`;
