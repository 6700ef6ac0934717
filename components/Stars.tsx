import {StyleSheet} from 'react-native';
import {range} from '../utils/lists';
import {counted} from '../utils/phrases';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Tap} from './Tap';
import {Text} from './Text';
import {useTheme} from './useTheme';

const MOST = 5;

/** A rating at a glance. Whatever holds it says it in words. */
export function Stars({rating}: {rating: number}) {
  const {amber} = useTheme().hues;
  return (
    <Text aria-hidden kind="label" color={amber.text}>
      {'★'.repeat(rating).padEnd(MOST, '☆')}
    </Text>
  );
}

type Props = {rating: number | null; onChange(rating: number | null): void};

/** Tapping the chosen star again clears the rating. */
export function StarInput({rating, onChange}: Props) {
  const {hues, inputBorder} = useTheme();
  return (
    <Row gap="xs" role="radiogroup" aria-label="Rating">
      {range(MOST, 1).map(stars => {
        const lit = stars <= (rating ?? 0);
        return (
          <Tap
            key={stars}
            role="radio"
            label={counted(stars, 'star')}
            on={stars === rating}
            onPress={() => onChange(stars === rating ? null : stars)}
            style={styles.star}>
            {lit && (
              <Row style={styles.filling}>
                <Icon name="star" size={38} color={hues.amber.bright} />
              </Row>
            )}
            <Icon
              name="star-outline"
              size={38}
              color={lit ? hues.amber.text : inputBorder}
            />
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {width: 50, height: 50, alignItems: 'center', justifyContent: 'center'},
  filling: {position: 'absolute'},
});
