import {nameOf, showing, showingTexts, styleOf, textNodesOf} from './dom';

/** Where each word is drawn. A font's own box is taller than its letters, so it is cut to their size. */
export function wordsOf(element) {
  const half = parseFloat(styleOf(element).fontSize) / 2;
  const range = document.createRange();
  return textNodesOf(element).flatMap(node =>
    [...node.data.matchAll(/[^\s-]+|-/g)].map(({0: word, index}) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const pieces = [...range.getClientRects()].map(
        ({left, right, y, height}) => ({
          left,
          right,
          top: y + height / 2 - half,
          bottom: y + height / 2 + half,
        }),
      );
      return {word, pieces};
    }),
  );
}

/** A longer word, such as a 30-letter name, may have to break. */
const EVERYDAY_WORD = /^\W*[a-z']{1,10}\W*$/i;

export const brokenWords = () =>
  showingTexts()
    .flatMap(wordsOf)
    .filter(
      ({word, pieces}) =>
        EVERYDAY_WORD.test(word) && pieces.at(-1).top >= pieces[0].bottom,
    )
    .map(({word}) => `“${word}” is split across lines`);

const pen = document.createElement('canvas').getContext('2d');

function isCropped(field) {
  const {font, fontSize, paddingLeft, paddingRight} = styleOf(field);
  const room =
    field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
  // What was typed scrolls with the caret. A choice or a placeholder can't.
  const fixed =
    field.selectedOptions?.[0].label ?? (field.value ? '' : field.placeholder);
  pen.font = font;
  return (
    field.clientHeight < parseFloat(fontSize) ||
    pen.measureText(fixed).width > room
  );
}

export const croppedFields = () =>
  [
    ...showing('input, select').filter(isCropped),
    ...showing('textarea:placeholder-shown').filter(
      note => note.scrollHeight > note.clientHeight,
    ),
  ].map(field => `${nameOf(field)} crops its text`);
