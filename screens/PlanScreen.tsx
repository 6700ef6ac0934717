import {useState} from 'react';
import {ActivityCard} from '../components/ActivityCard';
import {Announced} from '../components/Announced';
import {Button, RoundButton} from '../components/Button';
import {Columns} from '../components/Columns';
import {EmptyState, Hint} from '../components/EmptyState';
import {Field} from '../components/Field';
import {Header} from '../components/Header';
import {Stack} from '../components/Layout';
import {Page, PageBody, PageFooter} from '../components/Page';
import {Section} from '../components/Section';
import {Segments} from '../components/Segments';
import {useTheme} from '../components/useTheme';
import type {Activity} from '../rules/activity';
import {fillsTheTime, PLAN_LENGTHS, planMinutes} from '../rules/plan';
import {combinedSupplies} from '../rules/supplies';
import {toggled} from '../utils/lists';
import {activityCount} from '../utils/phrases';
import {useToasts} from './Contexts/ToastContext';
import {usePlan} from './hooks/usePlan';
import {useOpenActivity, type ScreenProps} from './routes';
import {SupplyChecklist} from './sections/activity/Supplies';
import {FilterStatus} from './sections/FilterStatus';

const LENGTHS = PLAN_LENGTHS.map(value => ({
  value,
  label: `${value}`,
  spoken: `${value} minutes`,
}));
const USUAL_LENGTH = 30;

type LineUpProps = {
  plan: Activity[];
  minutes: number;
  swap(activity: Activity): boolean;
};

function LineUp({plan, minutes, swap}: LineUpProps) {
  const open = useOpenActivity();
  const {say} = useToasts();
  const {teal} = useTheme().hues;

  const trySwap = (activity: Activity) =>
    swap(activity) || say('Nothing else fits in its place');

  return (
    <Section title="Your plan">
      <Stack gap="md">
        <Announced kind="label" muted>
          {`${activityCount(plan.length)} · ${planMinutes(plan)} of ${minutes} min, setup included`}
        </Announced>
        {!fillsTheTime(plan, minutes) && (
          <Hint emoji="🌱">{`Too little fits to make a full ${minutes}-minute plan. Here is what does.`}</Hint>
        )}
        {plan.map((activity, turn) => (
          <ActivityCard
            key={turn}
            activity={activity}
            onOpen={open}
            aside={
              <RoundButton
                icon="swap-horizontal"
                label={`Swap ${activity.title}`}
                color={teal.text}
                onPress={() => trySwap(activity)}
              />
            }
          />
        ))}
      </Stack>
    </Section>
  );
}

export function PlanScreen({navigation}: ScreenProps<'Plan'>) {
  const [minutes, setMinutes] = useState(USUAL_LENGTH);
  const [gathered, setGathered] = useState<string[]>([]);
  const {plan, swap, propose} = usePlan(minutes);

  const play = () => {
    const [activityId, ...upNext] = plan.map(({id}) => id);
    navigation.navigate('Play', {activityId, upNext});
  };

  return (
    <Page>
      <Header hue="teal" title="Fill the time" onBack={navigation.goBack} />
      <PageBody>
        <Field label="How many minutes do you have?">
          <Segments
            label="Minutes to fill"
            options={LENGTHS}
            value={minutes}
            onChange={setMinutes}
          />
          <FilterStatus />
        </Field>
        {plan.length > 0 ? (
          <Columns
            first={<LineUp plan={plan} minutes={minutes} swap={swap} />}
            second={
              <SupplyChecklist
                supplies={combinedSupplies(plan)}
                ticked={gathered}
                onToggle={id => setGathered(toggled(gathered, id))}
              />
            }
          />
        ) : (
          <EmptyState
            emoji="⏰"
            title={`Nothing fits in ${minutes} minutes`}
            detail="Try a longer stretch, or fewer filters."
          />
        )}
      </PageBody>
      {plan.length > 0 && (
        <PageFooter>
          <Button outline grow={1} label="New plan" onPress={propose} />
          <Button
            grow={1}
            label="Play all"
            icon="arrow-forward"
            onPress={play}
          />
        </PageFooter>
      )}
    </Page>
  );
}
