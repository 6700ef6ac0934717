import {memo, useState, type ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {Disc} from '../../../components/Disc';
import {HeaderTitle} from '../../../components/Header';
import {HeaderCurve} from '../../../components/HeaderCurve';
import {Row} from '../../../components/Layout';
import {SearchField} from '../../../components/SearchField';
import {Tap} from '../../../components/Tap';
import {Text} from '../../../components/Text';
import {useLargeText} from '../../../components/useRoom';
import {useTheme} from '../../../components/useTheme';
import {PINNED_TEXT_SCALE, RADIUS, SPACE} from '../../../config/scales';
import {activeFilterCount} from '../../../rules/filters';
import {useFilters} from '../../Contexts/FiltersContext';
import {useClock} from '../../hooks/useClock';
import {FiltersSheet} from '../../sheets/FiltersSheet';
import {ChildSwitcher} from '../ChildSwitcher';

const QUARTER_HOUR_MS = 15 * 60_000;

const Greeting = memo(() => {
  const largeText = useLargeText();
  const hour = new Date(useClock(QUARTER_HOUR_MS)).getHours();
  const partOfDay = hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening';
  return (
    <Row wrap style={styles.half}>
      <HeaderTitle
        hue="pink"
        above={largeText ? undefined : `Good ${partOfDay}`}
        small={largeText}
        title="Let's play"
      />
      <ChildSwitcher hue="pink" />
    </Row>
  );
});

const FiltersButton = memo(({query}: {query: string}) => {
  const {card, hues} = useTheme();
  const count = activeFilterCount(useFilters());
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap
        label={count > 0 ? `Filters, ${count} active` : 'Filters'}
        onPress={() => setOpen(true)}
        style={[styles.filters, {backgroundColor: card}]}>
        <Text kind="strong" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          Filters
        </Text>
        {count > 0 && (
          <Disc size={22} ground={hues.pink.fill}>
            <Text
              kind="caption"
              color={hues.pink.onFill}
              allowFontScaling={false}>
              {count}
            </Text>
          </Disc>
        )}
      </Tap>
      {open && <FiltersSheet query={query} onClosed={() => setOpen(false)} />}
    </>
  );
});

type Props = ComponentProps<typeof SearchField> & {
  /** Leaves the greeting out. */
  bare: boolean;
};

/** Two halves, which sit side by side when the screen is wide. */
export function ExploreHeader({bare, ...field}: Props) {
  return (
    <HeaderCurve hue="pink">
      <Row wrap gap="md">
        {!bare && <Greeting />}
        <Row style={styles.half}>
          <SearchField {...field} />
          <FiltersButton query={field.query} />
        </Row>
      </Row>
    </HeaderCurve>
  );
}

const styles = StyleSheet.create({
  half: {flexGrow: 1, flexShrink: 1, flexBasis: 300},
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
});
