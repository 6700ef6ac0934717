import {Banner} from '../components/Banner';
import {Columns} from '../components/Columns';
import {Header} from '../components/Header';
import {Page, PageBody} from '../components/Page';
import {SectionCard} from '../components/Section';
import {Segments} from '../components/Segments';
import {Text} from '../components/Text';
import type {ThemeChoice} from '../rules/records';
import {counted} from '../utils/phrases';
import {useStore, useStored, useThemeChoice} from './Contexts/FamilyContext';
import {useResetFilters} from './Contexts/FiltersContext';
import {useToasts} from './Contexts/ToastContext';
import {useStack} from './routes';
import {DeleteButton} from './sections/DeleteButton';

const THEMES = [
  {value: 'light', label: 'Light', emoji: '☀️'},
  {value: 'dark', label: 'Dark', emoji: '🌙'},
  {value: 'system', label: 'System', emoji: '📱'},
] as const;

const privacyNote = (
  <SectionCard emoji="🔒" title="Privacy">
    <Text>
      All your data stays on this device. Playsprig has no accounts or ads, asks
      for no permissions and never uses the internet.
    </Text>
    <Text>
      Nothing goes into a cloud backup, so losing this phone or removing the app
      loses your records. On Android 12 and later, a direct phone-to-phone
      transfer can bring them to a new phone. On a new iPhone, expect to start
      fresh.
    </Text>
  </SectionCard>
);

export function SettingsScreen() {
  const stack = useStack();
  const store = useStore();
  const choice = useThemeChoice();
  const cupboard = useStored('cupboard');
  const resetFilters = useResetFilters();
  const {attempt, say} = useToasts();

  const chooseTheme = (theme: ThemeChoice) =>
    attempt(store.update('settings', settings => ({...settings, theme})));

  const startOver = () => {
    resetFilters();
    say('All your data is deleted');
    stack.reset({routes: [{name: 'Welcome'}]});
  };

  return (
    <Page>
      <Header hue="purple" title="Settings" />
      <PageBody>
        <Columns
          first={
            <>
              <SectionCard emoji="🎨" title="Theme">
                <Segments
                  label="Theme"
                  options={THEMES}
                  value={choice}
                  onChange={chooseTheme}
                />
              </SectionCard>
              <Banner
                hue="amber"
                emoji="🧺"
                title="My cupboard"
                detail={
                  cupboard.length > 0
                    ? `${counted(cupboard.length, 'thing')} at home`
                    : 'Check off what you have at home'
                }
                onPress={() => stack.navigate('Cupboard')}
              />
              <Banner
                hue="green"
                emoji="🌱"
                title="About"
                detail="How the activities were made"
                onPress={() => stack.navigate('About')}
              />
            </>
          }
          second={
            <>
              {privacyNote}
              <DeleteButton
                label="Delete all my data"
                question="Delete all your data?"
                consequence="Every profile, history entry, favorite and setting will be removed from this phone."
                confirmLabel="Delete everything"
                erase={store.deleteEverything}
                onErased={startOver}
              />
            </>
          }
        />
      </PageBody>
    </Page>
  );
}
