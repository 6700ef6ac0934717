import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {ScrollView, StyleSheet, type View} from 'react-native';
import {Button, LinkButton} from '../components/Button';
import {Row} from '../components/Layout';
import {Page, PageFooter, useGutters} from '../components/Page';
import {useOnChange} from '../components/useOnChange';
import {useTheme} from '../components/useTheme';
import {SPACE} from '../config/scales';
import {useActivity, useCatalogue} from './Contexts/ServicesContext';
import {useAwake} from './hooks/useAwake';
import {usePlayPages} from './hooks/usePlayPages';
import {useProgress} from './hooks/useProgress';
import type {ScreenProps} from './routes';
import {PlayHeader} from './sections/play/PlayHeader';
import {PlayPageView} from './sections/play/PlayPageView';
import {PlayTimer} from './sections/play/PlayTimer';
import {ReadAloud, type VoiceSwitch} from './sections/play/ReadAloud';
import {CompleteSheet} from './sheets/CompleteSheet';

type Props = ScreenProps<'Play'> & {voice: VoiceSwitch};

function PlayThrough({navigation, route, voice}: Props) {
  const {activityId, upNext, resume} = route.params;
  const catalogue = useCatalogue();
  const {teal} = useTheme().hues;
  const gutters = useGutters();
  const focused = useIsFocused();
  const activity = useActivity(activityId);
  const {record, forget} = useProgress(activityId);
  const {page, nextLabel, back, next} = usePlayPages(activity, resume);
  const [completing, setCompleting] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const forwardButton = useRef<View>(null);
  const [following, ...rest] = (upNext ?? []).flatMap(
    id => catalogue.activityById.get(id) ?? [],
  );

  const rememberPlan = useEffectEvent(() => upNext && record(() => ({upNext})));
  useEffect(() => {
    rememberPlan();
  }, []);
  useOnChange(page, () => scroller.current?.scrollTo({y: 0, animated: false}));
  // The button moves to the footer after the first page, and a keyboard's focus goes with it.
  useOnChange(page === 'supplies', () => forwardButton.current?.focus());
  useAwake(page !== 'phone-away');

  const moveOn = () => {
    if (following) {
      navigation.setParams({
        activityId: following.id,
        upNext: rest.map(({id}) => id),
        resume: false,
      });
    } else if (upNext) {
      navigation.popTo('Tabs');
    } else {
      navigation.popTo('Activity', {activityId});
    }
  };

  const skip = () => {
    forget();
    moveOn();
  };

  const forward = {
    ref: forwardButton,
    label: nextLabel,
    icon: next ? 'arrow-forward' : 'checkmark',
    onPress: next ?? (() => setCompleting(true)),
  } as const;

  return (
    <Page>
      <PlayHeader activity={activity} page={page} onLeave={navigation.goBack} />
      <ScrollView
        ref={scroller}
        tabIndex={0}
        contentContainerStyle={[styles.body, gutters]}>
        <Row wrap style={styles.tools}>
          <ReadAloud
            activity={activity}
            page={page}
            silenced={completing || !focused}
            {...voice}
          />
          {typeof page === 'number' && <PlayTimer activity={activity} />}
        </Row>
        <PlayPageView activity={activity} page={page} />
        {/* The first page's button follows its safety card, which can't then be passed unseen. */}
        {!back && <Button big {...forward} />}
        {following && (
          <LinkButton
            icon="play-skip-forward"
            label={`Skip to ${following.title}`}
            color={teal.text}
            onPress={skip}
          />
        )}
      </ScrollView>
      {back && (
        <PageFooter>
          <Button big outline grow={1} label="Back" onPress={back} />
          <Button big grow={3} {...forward} />
        </PageFooter>
      )}
      {completing && (
        <CompleteSheet
          activity={activity}
          onClosed={saved => (saved ? moveOn() : setCompleting(false))}
        />
      )}
    </Page>
  );
}

/** A plan plays its activities in turn on this one screen, and only the voice carries over. */
export function PlayScreen(props: ScreenProps<'Play'>) {
  const [on, setOn] = useState(false);
  return (
    <PlayThrough
      key={props.route.params.activityId}
      voice={{on, toggle: () => setOn(!on)}}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    gap: SPACE.lg,
    width: '100%',
    maxWidth: 860,
    alignSelf: 'center',
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
  tools: {justifyContent: 'center'},
});
