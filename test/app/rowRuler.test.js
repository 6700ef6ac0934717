import fc from 'fast-check';
import {createRowRuler} from '../../components/rowRuler';

const ROWS = 20;
const measurements = fc.array(fc.tuple(fc.nat(ROWS - 1), fc.nat(3000)));

test('rows meet edge to edge, however their heights change', () => {
  fc.assert(
    fc.property(measurements, changes => {
      const ruler = createRowRuler();
      for (const [changed, height] of changes) {
        const before = ruler.placeOf(changed).length;
        ruler.measure(changed, height);
        expect(ruler.placeOf(changed).length).toBe(height || before);
        for (let row = 0; row < ROWS; row++) {
          const {offset, length} = ruler.placeOf(row);
          expect(ruler.placeOf(row + 1).offset).toBe(offset + length);
        }
      }
    }),
    {seed: 1, numRuns: 30},
  );
});
