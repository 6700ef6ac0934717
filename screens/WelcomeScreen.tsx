import {useEffect} from 'react';
import {Button} from '../components/Button';
import {Disc} from '../components/Disc';
import {Emoji} from '../components/Emoji';
import {HeaderCurve, Hero} from '../components/HeaderCurve';
import {Stack} from '../components/Layout';
import {Page, PageBody, PageFooter} from '../components/Page';
import {Text} from '../components/Text';
import {PINNED_TEXT_SCALE} from '../config/scales';
import {WHITE} from '../config/theme';
import {useStore} from './Contexts/FamilyContext';
import {useToasts} from './Contexts/ToastContext';
import {useChildForm} from './hooks/useChildForm';
import type {ScreenProps} from './routes';
import {ChildFields} from './sections/children/ChildFields';

const greeting = (
  <Hero hue="pink">
    <Stack gap="xs" centered>
      <Disc size={84} ground={WHITE}>
        <Emoji size={46}>🌱</Emoji>
      </Disc>
      <Text
        role="heading"
        kind="title"
        color={WHITE}
        centered
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        Welcome to Playsprig
      </Text>
      <Text color={WHITE} centered>
        Something good to do together, right now, with what's in the house.
      </Text>
    </Stack>
  </Hero>
);

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const store = useStore();
  const form = useChildForm();
  const {attempt} = useToasts();

  useEffect(() => {
    if (form.saved) {
      navigation.replace('Tabs');
    }
  }, [form.saved, navigation]);

  // Even a phone too full to save on can be used to find an activity.
  const skip = () => {
    attempt(
      store.update('settings', settings => ({...settings, onboarded: true})),
    );
    navigation.replace('Tabs');
  };

  return (
    <Page>
      <HeaderCurve flat hue="pink" />
      <PageBody narrow hero={greeting}>
        <ChildFields form={form} />
        <Text kind="detail" muted centered>
          No account, no ads. It all stays on this phone.
        </Text>
      </PageBody>
      <PageFooter problem={form.failure}>
        <Button outline grow={1} label="Skip" onPress={skip} />
        <Button grow={3} label="Save" busy={form.busy} onPress={form.submit} />
      </PageFooter>
    </Page>
  );
}
