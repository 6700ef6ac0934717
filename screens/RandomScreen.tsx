import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {ActivityCard} from '../components/ActivityCard';
import {Announced} from '../components/Announced';
import {Button} from '../components/Button';
import {TUMBLE_MS, TumblingDice} from '../components/Dice';
import {EmptyState} from '../components/EmptyState';
import {Header} from '../components/Header';
import {Stack} from '../components/Layout';
import {Page, PageBody, PageFooter} from '../components/Page';
import {Point} from '../components/Point';
import {useRoomForArt} from '../components/useRoom';
import {SPACE} from '../config/scales';
import type {Activity} from '../rules/activity';
import {roll} from '../rules/random';
import {useResetFilters} from './Contexts/FiltersContext';
import {useRows} from './Contexts/SuggestionsContext';
import {useOpenActivity, type ScreenProps} from './routes';
import {FilterStatus} from './sections/FilterStatus';

function useDice(eligible: Activity[]) {
  const still = useReducedMotion();
  const [{pick, rolls}, setRoll] = useState(() => ({
    pick: roll(eligible, null, Math.random),
    rolls: 1,
  }));
  const [landedRolls, setLandedRolls] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setLandedRolls(rolls), TUMBLE_MS);
    return () => clearTimeout(timer);
  }, [rolls]);

  const landed = still || landedRolls === rolls;
  const rollAgain = () =>
    setRoll({pick: roll(eligible, pick, Math.random), rolls: rolls + 1});

  // The pick can stop being eligible: a low rating, "Not for us", or new filters.
  if (pick ? !eligible.includes(pick) : eligible.length > 0) {
    rollAgain();
  }
  // A tap while the dice is in the air would skip a pick that nobody saw, and could repeat the last.
  return {pick, rolls, landed, rollAgain: () => landed && rollAgain()};
}

const needsOf = ({supplies}: Activity) =>
  supplies
    .filter(({optional}) => !optional)
    .map(({label}) => label)
    .join('\n') || 'Nothing at all';

export function RandomScreen({navigation}: ScreenProps<'Random'>) {
  const open = useOpenActivity();
  const roomForArt = useRoomForArt();
  const resetFilters = useResetFilters();
  const {pick, rolls, landed, rollAgain} = useDice(useRows().eligible);

  return (
    <Page>
      <Header hue="purple" title="Random activity" onBack={navigation.goBack} />
      <PageBody narrow>
        {pick ? (
          <>
            <Stack gap="lg" centered style={styles.stage}>
              {(roomForArt || !landed) && <TumblingDice key={rolls} />}
              <Announced kind="value" centered>
                {landed ? 'How about this one?' : 'Rolling…'}
              </Announced>
            </Stack>
            {landed && (
              <Stack gap="lg">
                <ActivityCard activity={pick} onOpen={open} />
                <Point picture="💡" label="The idea" detail={pick.summary} />
                <Point
                  picture="🧺"
                  label="You'll need"
                  detail={needsOf(pick)}
                />
                <Stack centered>
                  <FilterStatus />
                </Stack>
              </Stack>
            )}
          </>
        ) : (
          <EmptyState
            emoji="🎲"
            hue="purple"
            title="No activity fits these filters"
            detail="Reset them, and the dice will have plenty to choose from."
            action={{label: 'Reset filters', onPress: resetFilters}}
          />
        )}
      </PageBody>
      {pick && (
        <PageFooter>
          <Button
            outline
            grow={1}
            hue="purple"
            label="Roll again"
            onPress={rollAgain}
          />
          <Button
            grow={1}
            hue="purple"
            label="Let's play"
            onPress={() => open(pick)}
          />
        </PageFooter>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: {paddingTop: SPACE.sm},
});
