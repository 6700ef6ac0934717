import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Button} from '../components/Button';
import {DiscardDialog} from '../components/Dialog';
import {EmptyState} from '../components/EmptyState';
import {Header} from '../components/Header';
import {Page, PageBody, PageFooter} from '../components/Page';
import {MAX_CHILDREN} from '../config/limits';
import {useChild, useStored} from './Contexts/FamilyContext';
import {useChildForm} from './hooks/useChildForm';
import type {ScreenProps} from './routes';
import {ChildFields} from './sections/children/ChildFields';
import {TroubleNotices} from './sections/TroubleNotices';

export function ChildFormScreen({navigation, route}: ScreenProps<'ChildForm'>) {
  const child = useChild(route.params?.childId);
  const children = useStored('children');
  const form = useChildForm(child);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const full = !child && !form.saved && children.length >= MAX_CHILDREN;

  usePreventRemove(form.unsaved, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (form.saved) {
      navigation.goBack();
    }
  }, [form.saved, navigation]);

  return (
    <Page>
      <Header
        hue="blue"
        title={child ? 'Edit profile' : 'Add Child'}
        onBack={navigation.goBack}
      />
      <PageBody narrow>
        <TroubleNotices />
        {full ? (
          <EmptyState
            emoji="🏡"
            title="A full house"
            detail={`Playsprig keeps up to ${MAX_CHILDREN} children. Delete a profile to make room for another.`}
          />
        ) : (
          <ChildFields form={form} />
        )}
      </PageBody>
      {!full && (
        <PageFooter problem={form.failure}>
          <Button
            grow={1}
            label="Save"
            busy={form.busy}
            onPress={form.submit}
          />
        </PageFooter>
      )}
      {leaving && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(leaving)}
          onKeep={() => setLeaving(null)}
        />
      )}
    </Page>
  );
}
