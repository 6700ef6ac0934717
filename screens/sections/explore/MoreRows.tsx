import {memo, useCallback, type ReactNode} from 'react';
import {ActivityCard} from '../../../components/ActivityCard';
import {Banner} from '../../../components/Banner';
import {LinkButton} from '../../../components/Button';
import {CategoryGrid} from '../../../components/CategoryGrid';
import {Hint} from '../../../components/EmptyState';
import {Grid, Stack} from '../../../components/Layout';
import {Section} from '../../../components/Section';
import {useCardColumns} from '../../../components/useRoom';
import {useTheme} from '../../../components/useTheme';
import type {CategoryName} from '../../../config/categories';
import type {Activity} from '../../../rules/activity';
import type {ExploreRows} from '../../../rules/explore';
import {counted} from '../../../utils/phrases';
import {useOpenActivity, useStack, type RowName} from '../../routes';
import {ListSize} from '../ActivityList';
import {ActivityShelf} from './ActivityShelf';
import {ROW_TITLES, useShortageNote} from './rows';

const SHELF_SIZE = 6;

type Props = {rows: ExploreRows};

type PreviewProps = Props & {
  row: RowName;
  size?: number;
  children(shown: Activity[]): ReactNode;
};

/** The start of a row, with "See all" when there is more. It skips For You's cards if it can spare them. */
function Preview({rows, row, size = SHELF_SIZE, children}: PreviewProps) {
  const stack = useStack();
  const {pink} = useTheme().hues;
  const title = ROW_TITLES[row];
  const unseen = rows[row].filter(each => !rows.forYou.includes(each));
  const seeAll = rows[row].length > size && (
    <LinkButton
      label="See all"
      spoken={`See all: ${title}`}
      color={pink.text}
      onPress={() => stack.navigate('ActivityList', {kind: 'row', row})}
    />
  );
  return (
    <Section title={title} aside={seeAll}>
      {children((unseen.length < size ? rows[row] : unseen).slice(0, size))}
    </Section>
  );
}

function Quick({rows}: Props) {
  const open = useOpenActivity();
  const columns = useCardColumns();
  return (
    <Preview rows={rows} row="quick" size={Math.max(3, columns * 2)}>
      {shown =>
        shown.length > 0 ? (
          <Grid columns={columns}>
            {shown.map((activity, place) => (
              <ActivityCard key={place} activity={activity} onOpen={open} />
            ))}
          </Grid>
        ) : (
          <Hint emoji="⏱️">Nothing of 10 minutes or less fits right now.</Hint>
        )
      }
    </Preview>
  );
}

function Favorites({rows}: Props) {
  const hidden = rows.favoritesHidden;
  return (
    <Preview rows={rows} row="favorites">
      {shown => (
        <Stack gap="md">
          {shown.length > 0 && <ActivityShelf activities={shown} />}
          {hidden > 0 && (
            <Hint emoji="💗">{`${counted(hidden, 'favorite is', 'favorites are')} hidden by your filters.`}</Hint>
          )}
          {shown.length + hidden === 0 && (
            <Hint emoji="💗">
              Open an activity and tap “Pin to Favorites” to keep it here.
            </Hint>
          )}
        </Stack>
      )}
    </Preview>
  );
}

function NearlyThere({rows}: Props) {
  const noteFor = useShortageNote();
  return (
    <Preview rows={rows} row="nearlyThere">
      {shown => <ActivityShelf activities={shown} noteFor={noteFor} />}
    </Preview>
  );
}

/** Everything between For You and the first card of All Activities. */
export const MoreRows = memo(({rows}: Props) => {
  const stack = useStack();
  const anyMatch = rows.all.length > 0;

  const openCategory = useCallback(
    (category: CategoryName) =>
      stack.navigate('ActivityList', {kind: 'category', category}),
    [stack],
  );

  return (
    <>
      {anyMatch && (
        <Banner
          hue="teal"
          emoji="⏰"
          title="Fill the time"
          detail="A plan for 20 to 90 minutes"
          onPress={() => stack.navigate('Plan')}
        />
      )}
      {anyMatch && <Quick rows={rows} />}
      {rows.playAgain.length > 0 && (
        <Preview rows={rows} row="playAgain">
          {shown => <ActivityShelf activities={shown} />}
        </Preview>
      )}
      {rows.nearlyThere.length > 0 && <NearlyThere rows={rows} />}
      <Favorites rows={rows} />
      {anyMatch && (
        <Section title="Categories">
          <CategoryGrid onOpen={openCategory} />
        </Section>
      )}
      <Section
        title="All Activities"
        aside={<ListSize activities={rows.all} />}
      />
    </>
  );
});
