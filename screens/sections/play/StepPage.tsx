import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Announced} from '../../../components/Announced';
import {Chip} from '../../../components/Chip';
import {RingedDisc} from '../../../components/Disc';
import {Emoji} from '../../../components/Emoji';
import {Row, Stack} from '../../../components/Layout';
import {SectionCard} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useRoomForArt} from '../../../components/useRoom';
import {CATEGORIES} from '../../../config/categories';
import {PINNED_TEXT_SCALE} from '../../../config/scales';
import type {Activity} from '../../../rules/activity';
import {VARIATIONS} from '../activity/Guidance';

function Variations({activity}: {activity: Activity}) {
  const [shown, setShown] = useState<'easier' | 'harder' | null>(null);
  return (
    <>
      <Row wrap style={styles.chips}>
        {VARIATIONS.map(({field, ...look}) => (
          <Chip
            key={field}
            role="checkbox"
            on={shown === field}
            onPress={() => setShown(shown === field ? null : field)}
            {...look}
          />
        ))}
      </Row>
      {shown && (
        <Announced kind="lead" centered>
          {activity[shown]}
        </Announced>
      )}
    </>
  );
}

export function PlayTips({
  activity,
  lines,
}: {
  activity: Activity;
  lines: string[];
}) {
  return (
    <>
      <Variations activity={activity} />
      <SectionCard hue="pink" emoji="💬" title="You could say">
        {lines.map(line => (
          <Text key={line} kind="lead">{`“${line}”`}</Text>
        ))}
      </SectionCard>
    </>
  );
}

export function StepPage({activity, step}: {activity: Activity; step: number}) {
  const roomForArt = useRoomForArt();
  const {steps, say, emoji, category} = activity;
  // The lines are written in the order of play, so they are spread across the steps.
  const line = say[Math.floor((step * say.length) / steps.length)];
  return (
    <>
      <Stack gap="md" centered style={styles.step}>
        {roomForArt && (
          <RingedDisc size={112} hue={CATEGORIES[category].hue}>
            <Emoji size={50}>{emoji}</Emoji>
          </RingedDisc>
        )}
        <Announced
          kind="step"
          centered
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {steps[step]}
        </Announced>
      </Stack>
      <PlayTips activity={activity} lines={[line]} />
    </>
  );
}

const styles = StyleSheet.create({
  step: {flexGrow: 1, justifyContent: 'center'},
  chips: {justifyContent: 'center'},
});
