import {ActivityCard} from '../../../components/ActivityCard';
import {BarChart, ShareChart, WeekChart} from '../../../components/Charts';
import {Chip} from '../../../components/Chip';
import {Columns} from '../../../components/Columns';
import {Row, Stack} from '../../../components/Layout';
import {Section, SectionCard} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {CATEGORIES, hueOfSkill} from '../../../config/categories';
import {SETTING_LABELS} from '../../../config/labels';
import type {Insights} from '../../../rules/insights';
import {formatDay} from '../../../utils/day';
import {counted} from '../../../utils/phrases';
import {useOpenActivity, useStack} from '../../routes';

const SETTING_HUES = {
  indoor: 'purple',
  outdoor: 'green',
  either: 'amber',
} as const;

type Props = {childId: string; insights: Insights};

export function NotYetTried({childId, insights: {untried}}: Props) {
  const stack = useStack();
  return (
    <SectionCard emoji="🧭" title="Not yet tried">
      <Text muted>
        {untried.length > 0
          ? 'Tap one for ideas that fit.'
          : 'Every category has had a turn.'}
      </Text>
      {untried.length > 0 && (
        <Row wrap>
          {untried.map(category => (
            <Chip
              key={category}
              label={category}
              emoji={CATEGORIES[category].emoji}
              onPress={() =>
                stack.navigate('ActivityList', {
                  kind: 'untried',
                  category,
                  childId,
                })
              }
            />
          ))}
        </Row>
      )}
    </SectionCard>
  );
}

function MostLoved({mostLoved}: Pick<Insights, 'mostLoved'>) {
  const open = useOpenActivity();
  return (
    <Section title="Most loved">
      <Stack gap="md">
        {mostLoved.map(({activity, rating, plays}) => (
          <ActivityCard
            key={activity.id}
            activity={activity}
            note={`${rating.toFixed(1)} stars · played ${counted(plays, 'time')}`}
            onOpen={open}
          />
        ))}
      </Stack>
    </Section>
  );
}

export function InsightCards(props: Props) {
  const {topSkills, settings, categories, weeks, mostLoved} = props.insights;
  return (
    <Columns
      first={
        <>
          {topSkills.length > 0 && (
            <SectionCard emoji="💪" title="Top skills practiced">
              <BarChart
                data={topSkills.map(({skill, plays}) => ({
                  label: skill,
                  value: plays,
                  hue: hueOfSkill(skill),
                }))}
              />
            </SectionCard>
          )}
          <SectionCard emoji="🏡" title="Indoor and outdoor">
            <ShareChart
              data={settings.map(({setting, percent}) => ({
                label: SETTING_LABELS[setting].label,
                value: percent,
                hue: SETTING_HUES[setting],
              }))}
            />
          </SectionCard>
          <SectionCard emoji="📅" title="Play per week">
            <WeekChart
              data={weeks.map(({monday, plays}) => ({
                label: formatDay(monday, 'MMM d'),
                value: plays,
                hue: 'teal',
              }))}
            />
          </SectionCard>
          <NotYetTried {...props} />
        </>
      }
      second={
        <>
          <SectionCard emoji="🎨" title="Kinds of play">
            <BarChart
              data={categories.map(({category, plays}) => ({
                label: category,
                value: plays,
                hue: CATEGORIES[category].hue,
              }))}
            />
          </SectionCard>
          {mostLoved.length > 0 && <MostLoved mostLoved={mostLoved} />}
        </>
      }
    />
  );
}
