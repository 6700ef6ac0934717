import {LIGHT} from './theme';

const {pink, teal, purple, amber} = LIGHT.hues;

export const AVATARS = [
  {avatar: '🦊', label: 'Fox'},
  {avatar: '🐻', label: 'Bear'},
  {avatar: '🐰', label: 'Rabbit'},
  {avatar: '🦁', label: 'Lion'},
  {avatar: '🐸', label: 'Frog'},
  {avatar: '🐼', label: 'Panda'},
  {avatar: '🦄', label: 'Unicorn'},
  {avatar: '🦖', label: 'Dinosaur'},
  {avatar: pink.bright, label: 'Pink'},
  {avatar: teal.bright, label: 'Teal'},
  {avatar: purple.bright, label: 'Purple'},
  {avatar: amber.bright, label: 'Orange'},
];
