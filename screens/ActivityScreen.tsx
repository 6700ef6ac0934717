import {memo, useState} from 'react';
import {Button} from '../components/Button';
import {Columns} from '../components/Columns';
import {HeroBar} from '../components/Header';
import {OutOfSight} from '../components/OutOfSight';
import {Page, PageBody, PageFooter} from '../components/Page';
import {CATEGORIES} from '../config/categories';
import type {Activity} from '../rules/activity';
import {useActivity} from './Contexts/ServicesContext';
import type {ScreenProps} from './routes';
import {ActivityIntro} from './sections/activity/ActivityIntro';
import {Guidance, TheIdea} from './sections/activity/Guidance';
import {NotForUs} from './sections/activity/NotForUs';
import {PinButton} from './sections/activity/PinButton';
import {Safety} from './sections/activity/Safety';
import {Steps} from './sections/activity/Steps';
import {Supplies} from './sections/activity/Supplies';
import {WhoDoesWhat} from './sections/activity/WhoDoesWhat';
import {CompleteSheet} from './sheets/CompleteSheet';

const Details = memo(({activity}: {activity: Activity}) => (
  <PageBody hero={<ActivityIntro activity={activity} />}>
    <Columns
      first={
        <>
          <TheIdea activity={activity} />
          <WhoDoesWhat activity={activity} />
          <Supplies activity={activity} />
          <OutOfSight>
            <Safety activity={activity} />
          </OutOfSight>
        </>
      }
      second={
        <OutOfSight>
          <Steps activity={activity} />
          <Guidance activity={activity} />
          <NotForUs activity={activity} />
        </OutOfSight>
      }
    />
  </PageBody>
));

export function ActivityScreen({navigation, route}: ScreenProps<'Activity'>) {
  const {activityId} = route.params;
  const activity = useActivity(activityId);
  const [completing, setCompleting] = useState(false);
  const {hue} = CATEGORIES[activity.category];

  return (
    <Page>
      <HeroBar hue={hue} onBack={navigation.goBack}>
        <PinButton hue={hue} activityId={activityId} />
      </HeroBar>
      <Details activity={activity} />
      <PageFooter>
        <Button
          outline
          grow={1}
          label="Mark complete"
          onPress={() => setCompleting(true)}
        />
        <Button
          grow={1}
          label="Start playing"
          onPress={() => navigation.navigate('Play', {activityId})}
        />
      </PageFooter>
      {completing && (
        <CompleteSheet
          activity={activity}
          onClosed={() => setCompleting(false)}
        />
      )}
    </Page>
  );
}
