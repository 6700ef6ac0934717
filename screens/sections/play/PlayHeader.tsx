import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RoundButton} from '../../../components/Button';
import {Row, Stack} from '../../../components/Layout';
import {useGutters} from '../../../components/Page';
import {ProgressBar} from '../../../components/ProgressBar';
import {Sheet, useSheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../components/useTheme';
import {PINNED_TEXT_SCALE, SPACE} from '../../../config/scales';
import type {Activity} from '../../../rules/activity';
import type {PlayPage} from '../../hooks/usePlayPages';
import {Safety} from '../activity/Safety';

type Props = {activity: Activity; page: PlayPage; onLeave(): void};

export function PlayHeader({activity, page, onLeave}: Props) {
  const {text, line, hues} = useTheme();
  const {top} = useSafeAreaInsets();
  const gutters = useGutters();
  const sheet = useSheet();
  const [showingSafety, setShowingSafety] = useState(false);

  return (
    <Stack
      gap="sm"
      style={[gutters, {paddingTop: top + SPACE.lg, paddingBottom: SPACE.xs}]}>
      <Row>
        <RoundButton
          icon="close"
          label="Leave play mode"
          color={text}
          ground={line}
          onPress={onLeave}
        />
        <Text
          role="heading"
          kind="card"
          fill
          centered
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {activity.title}
        </Text>
        <RoundButton
          icon="shield-checkmark"
          label="Safety reminders"
          color={text}
          ground={hues.amber.tint}
          onPress={() => setShowingSafety(true)}
        />
      </Row>
      {typeof page === 'number' && (
        <ProgressBar
          label="Step"
          done={page + 1}
          total={activity.steps.length}
        />
      )}
      {showingSafety && (
        <Sheet
          sheet={sheet}
          title="Safety reminders"
          onClosed={() => setShowingSafety(false)}>
          <Safety activity={activity} />
        </Sheet>
      )}
    </Stack>
  );
}
