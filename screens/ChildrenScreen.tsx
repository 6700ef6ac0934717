import {Button} from '../components/Button';
import {ChildRow} from '../components/ChildRow';
import {Header} from '../components/Header';
import {Grid} from '../components/Layout';
import {Page, PageBody} from '../components/Page';
import {useCardColumns} from '../components/useRoom';
import {yearsOld} from '../rules/age';
import {historyOf} from '../rules/history';
import {counted} from '../utils/phrases';
import {useStored} from './Contexts/FamilyContext';
import {useAudience} from './Contexts/SuggestionsContext';
import {useStack} from './routes';
import {NoChildYet} from './sections/children/NoChildYet';
import {TroubleNotices} from './sections/TroubleNotices';

const playSoFar = (total: number) =>
  total > 0 ? `Played ${counted(total, 'time')}` : 'Ready to play';

export function ChildrenScreen() {
  const stack = useStack();
  const columns = useCardColumns();
  const children = useStored('children');
  const {history, today} = useAudience();

  return (
    <Page>
      <Header hue="blue" title="Children" />
      <PageBody>
        <TroubleNotices />
        {children.length > 0 ? (
          <>
            <Grid columns={columns}>
              {children.map(child => (
                <ChildRow
                  key={child.id}
                  child={child}
                  years={yearsOld(child, today)}
                  detail={playSoFar(historyOf(child, history).total)}
                  onPress={() =>
                    stack.navigate('ChildProfile', {childId: child.id})
                  }
                />
              ))}
            </Grid>
            <Button
              hue="blue"
              label="Add a child"
              onPress={() => stack.navigate('ChildForm')}
            />
          </>
        ) : (
          <NoChildYet
            hue="blue"
            emoji="🧒"
            title="Who are you playing with?"
            detail="A name and a birth month are all it takes to get picks that fit."
          />
        )}
      </PageBody>
    </Page>
  );
}
