import {StyleSheet} from 'react-native';
import {CheckMark} from '../../../components/CheckRow';
import {EmptyState} from '../../../components/EmptyState';
import {Row} from '../../../components/Layout';
import {SectionCard} from '../../../components/Section';
import {Text} from '../../../components/Text';
import type {Activity} from '../../../rules/activity';
import type {PlayPage} from '../../hooks/usePlayPages';
import {Safety} from '../activity/Safety';
import {Supplies} from '../activity/Supplies';
import {WhoDoesWhat} from '../activity/WhoDoesWhat';
import {PlayTips, StepPage} from './StepPage';

export function PlayPageView({
  activity,
  page,
}: {
  activity: Activity;
  page: PlayPage;
}) {
  switch (page) {
    case 'supplies':
      return (
        <>
          <Text role="heading" kind="title" centered>
            Before you start
          </Text>
          <Supplies activity={activity} />
          <Safety activity={activity} />
          <WhoDoesWhat activity={activity} />
        </>
      );
    case 'all-steps':
      return (
        <>
          <SectionCard emoji="👣" title="Read every step first">
            {activity.steps.map((step, at) => (
              <Row key={step} gap="md" style={styles.step}>
                <CheckMark round on={false} number={at + 1} />
                <Text kind="lead" fill>
                  {step}
                </Text>
              </Row>
            ))}
          </SectionCard>
          <PlayTips activity={activity} lines={activity.say} />
        </>
      );
    case 'phone-away':
      return (
        <EmptyState
          emoji="👀"
          title="Now put your phone away"
          detail="This one needs your eyes and hands the whole time. Come back when it is over and your child is somewhere safe."
        />
      );
    default:
      return <StepPage activity={activity} step={page} />;
  }
}

const styles = StyleSheet.create({
  step: {alignItems: 'flex-start'},
});
