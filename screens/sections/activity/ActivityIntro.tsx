import {factsOf, tooOldLabel} from '../../../components/activityFacts';
import {Disc} from '../../../components/Disc';
import {Emoji} from '../../../components/Emoji';
import {Hero} from '../../../components/HeaderCurve';
import {Row, Stack} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {CATEGORIES} from '../../../config/categories';
import {PINNED_TEXT_SCALE, RADIUS} from '../../../config/scales';
import {LIGHT} from '../../../config/theme';
import type {Activity} from '../../../rules/activity';
import {isTooOldFor} from '../../../rules/together';
import {useAges} from '../../Contexts/SuggestionsContext';

export function ActivityIntro({activity}: {activity: Activity}) {
  const {hue} = CATEGORIES[activity.category];
  const tooOld = isTooOldFor(activity, useAges());
  // Headers look the same in both themes.
  const {onHeader, headerPill, tint} = LIGHT.hues[hue];
  return (
    <Hero hue={hue}>
      <Stack gap="md">
        <Row gap="lg">
          <Disc size={76} radius={RADIUS.section} ground={tint}>
            <Emoji size={44}>{activity.emoji}</Emoji>
          </Disc>
          <Stack fill>
            <Text kind="label" color={onHeader}>
              {activity.category}
            </Text>
            <Text
              role="heading"
              kind="title"
              color={onHeader}
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {activity.title}
            </Text>
          </Stack>
        </Row>
        <Text color={onHeader}>{activity.summary}</Text>
        <Row wrap>
          {tooOld && (
            <Pill
              emoji="🛡️"
              label={tooOldLabel(activity)}
              ground={LIGHT.hues.amber.tint}
              color={LIGHT.text}
            />
          )}
          {Object.values(factsOf(activity)).map(fact => (
            <Pill
              key={fact.label}
              ground={headerPill}
              color={onHeader}
              {...fact}
            />
          ))}
        </Row>
      </Stack>
    </Hero>
  );
}
