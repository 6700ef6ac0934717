import {StyleSheet} from 'react-native';
import {Announced} from '../../../components/Announced';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import type {Activity} from '../../../rules/activity';
import {timestampOf} from '../../../utils/day';
import {useClock} from '../../hooks/useClock';
import {useProgress} from '../../hooks/useProgress';

function Countdown({endsAt}: {endsAt: string}) {
  const seconds = Math.ceil((Date.parse(endsAt) - useClock(250)) / 1000);
  if (seconds <= 0) {
    return <Announced kind="value">Time's up</Announced>;
  }
  return (
    <Text role="timer" kind="title" centered style={styles.clock}>
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    </Text>
  );
}

/** Stores when it ends, not how long is left, so it stays right while the app is away. */
export function PlayTimer({activity: {id, durationMin}}: {activity: Activity}) {
  const {progress, record} = useProgress(id);

  const start = () =>
    record(() => ({
      timerEndsAt: timestampOf(new Date(Date.now() + durationMin * 60_000)),
    }));
  const stop = () => record(() => ({timerEndsAt: undefined}));

  return (
    <Row wrap style={styles.timer}>
      {progress.timerEndsAt && <Countdown endsAt={progress.timerEndsAt} />}
      {progress.timerEndsAt ? (
        <Chip label="Stop timer" onPress={stop} />
      ) : (
        <Chip
          emoji="⏱️"
          label={`${durationMin} min silent timer`}
          onPress={start}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: {flexShrink: 1, justifyContent: 'center'},
  clock: {minWidth: 76, fontVariant: ['tabular-nums']},
});
