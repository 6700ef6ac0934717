import {useDeferredValue} from 'react';
import {Header} from '../components/Header';
import {Page, PageBody} from '../components/Page';
import {historyOf} from '../rules/history';
import {useAudience} from './Contexts/SuggestionsContext';
import {NoChildYet} from './sections/children/NoChildYet';
import {ChildSwitcher} from './sections/ChildSwitcher';
import {Diary} from './sections/history/Diary';
import {TroubleNotices} from './sections/TroubleNotices';

export function HistoryScreen() {
  const {
    players: [child],
    history,
    today,
  } = useDeferredValue(useAudience());
  return (
    <Page>
      <Header hue="teal" title="History">
        {child && <ChildSwitcher forHistory hue="teal" />}
      </Header>
      {child ? (
        <Diary key={child.id} past={historyOf(child, history)} today={today} />
      ) : (
        <PageBody>
          <TroubleNotices />
          <NoChildYet
            hue="teal"
            emoji="📖"
            title="Keep what you play"
            detail="Add your child, and the things you do together will gather here."
          />
        </PageBody>
      )}
    </Page>
  );
}
