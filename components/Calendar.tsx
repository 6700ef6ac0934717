import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {PINNED_TEXT_SCALE, RADIUS, SPACE, TARGET} from '../config/scales';
import {INK} from '../config/theme';
import {addDays, formatDay, mondayOf, monthStart, type Day} from '../utils/day';
import {chunked, range} from '../utils/lists';
import {activityCount} from '../utils/phrases';
import {RoundButton} from './Button';
import {Row} from './Layout';
import {Tap} from './Tap';
import {Text} from './Text';
import {useCardSurface, useTheme} from './useTheme';

const WEEKDAYS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const PADDING = SPACE.xs;
const LEAST_WIDTH = WEEKDAYS.length * TARGET + PADDING * 2;

type Props = {
  today: Day;
  chosen: Day | null;
  playsOn(day: Day): number;
  onChoose(day: Day | null): void;
};

function DayCell({
  day,
  date,
  today,
  chosen,
  playsOn,
  onChoose,
}: Props & {day: Day; date: number}) {
  const {hues, text, muted, page} = useTheme();
  const plays = playsOn(day);
  const on = day === chosen;
  const ahead = day > today && plays === 0;
  const restingColor = plays > 0 ? INK : ahead ? muted : text;
  return (
    <Tap
      role="radio"
      label={`${formatDay(day, 'EEEE, MMMM d')}${plays > 0 ? `, ${activityCount(plays)}` : ''}`}
      on={on}
      disabled={ahead}
      onPress={() => onChoose(on ? null : day)}
      style={styles.cell}>
      <View
        style={[
          styles.day,
          plays > 0 && {backgroundColor: hues.teal.bright},
          on && {backgroundColor: text},
          day === today && {borderColor: text},
        ]}>
        <Text
          kind="label"
          centered
          color={on ? page : restingColor}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {date}
        </Text>
      </View>
    </Tap>
  );
}

/** A month, with the days played filled in. */
export function Calendar(props: Props) {
  const {text} = useTheme();
  const surface = useCardSurface();
  const {width} = useSafeAreaFrame();
  const [monthsBack, setMonthsBack] = useState(0);

  const first = monthStart(props.today, -monthsBack);
  const nextFirst = monthStart(first, 1);
  const firstMonday = mondayOf(first);
  const cells = range(Math.ceil((nextFirst - firstMonday) / 7) * 7).map(at =>
    addDays(firstMonday, at),
  );
  // On the narrowest phones, seven thumb-sized days need some of the page's margins.
  const marginHorizontal = Math.min(
    0,
    (width - LEAST_WIDTH) / 2 - SPACE.gutter,
  );

  return (
    <View style={[styles.calendar, surface, {marginHorizontal}]}>
      <Row>
        <RoundButton
          icon="chevron-back"
          label="Previous month"
          color={text}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          kind="heading"
          fill
          centered>
          {formatDay(first, 'MMMM yyyy')}
        </Text>
        <View style={styles.forward}>
          {monthsBack > 0 && (
            <RoundButton
              icon="chevron-forward"
              label="Next month"
              color={text}
              onPress={() => setMonthsBack(monthsBack - 1)}
            />
          )}
        </View>
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((initial, weekday) => (
          <Text key={weekday} kind="caption" muted fill centered>
            {initial}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day to show">
        {chunked(cells, 7).map(week => (
          <View key={week[0]} style={styles.week}>
            {week.map(day =>
              first <= day && day < nextFirst ? (
                <DayCell
                  key={day}
                  day={day}
                  date={day - first + 1}
                  {...props}
                />
              ) : (
                <View key={day} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {
    padding: PADDING,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.section,
  },
  forward: {width: 46},
  week: {flexDirection: 'row'},
  // Yoga shares room out on top of the minimum width, so a blank needs the same one as a day.
  cell: {flex: 1, minWidth: TARGET, padding: 3},
  day: {
    flexGrow: 1,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
