import {useCallback} from 'react';
import {Button} from '../components/Button';
import {Header} from '../components/Header';
import {Row} from '../components/Layout';
import {MaterialChips} from '../components/MaterialChips';
import {Page, PageBody} from '../components/Page';
import {SectionCard} from '../components/Section';
import {Text} from '../components/Text';
import {GROUP_LABELS} from '../config/labels';
import {MATERIAL_GROUPS} from '../rules/activity';
import {toggled} from '../utils/lists';
import {counted} from '../utils/phrases';
import {useStore, useStored} from './Contexts/FamilyContext';
import {useCatalogue} from './Contexts/ServicesContext';
import {useToasts} from './Contexts/ToastContext';
import type {ScreenProps} from './routes';

export function CupboardScreen({navigation}: ScreenProps<'Cupboard'>) {
  const store = useStore();
  const {materials} = useCatalogue();
  const {attempt} = useToasts();
  const cupboard = useStored('cupboard');
  const basics = materials.filter(({basic}) => basic).map(({id}) => id);

  const toggle = useCallback(
    (id: string) => attempt(store.update('cupboard', ids => toggled(ids, id))),
    [store, attempt],
  );
  const addBasics = () =>
    attempt(store.update('cupboard', ids => [...new Set([...ids, ...basics])]));

  return (
    <Page>
      <Header
        hue="purple"
        title="My cupboard"
        below={`${counted(cupboard.length, 'thing')} at home`}
        onBack={navigation.goBack}
      />
      <PageBody>
        <Text muted>
          Check off what you usually have. Then “Use my cupboard” in Filters
          shows what you can play right now.
        </Text>
        {basics.some(id => !cupboard.includes(id)) && (
          <Button hue="purple" label="Add the basics" onPress={addBasics} />
        )}
        {MATERIAL_GROUPS.map(group => (
          <SectionCard
            key={group}
            emoji={GROUP_LABELS[group].emoji}
            title={GROUP_LABELS[group].label}>
            <Row wrap>
              <MaterialChips
                materials={materials.filter(
                  material => material.group === group,
                )}
                chosen={cupboard}
                onToggle={toggle}
              />
            </Row>
          </SectionCard>
        ))}
      </PageBody>
    </Page>
  );
}
