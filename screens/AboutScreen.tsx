import {useState} from 'react';
import licenses from '../assets/fonts/licenses.json';
import {LinkButton} from '../components/Button';
import {Header} from '../components/Header';
import {Row, Stack} from '../components/Layout';
import {Page, PageBody} from '../components/Page';
import {SectionCard} from '../components/Section';
import {Text} from '../components/Text';
import {useTheme} from '../components/useTheme';
import {version} from '../package.json';
import {activityCount} from '../utils/phrases';
import {useCatalogue} from './Contexts/ServicesContext';
import type {ScreenProps} from './routes';

function License({name, copyright, license, text}: (typeof licenses)[number]) {
  const {purple} = useTheme().hues;
  const [open, setOpen] = useState(false);
  const label = open ? 'Hide license' : 'Show license';
  return (
    <Stack>
      <Text kind="strong">{name}</Text>
      <Text kind="detail" muted>{`${copyright}\n${license}`}</Text>
      <Row>
        <LinkButton
          label={label}
          spoken={`${label} for ${name}`}
          color={purple.text}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && <Text kind="detail">{text}</Text>}
    </Stack>
  );
}

export function AboutScreen({navigation}: ScreenProps<'About'>) {
  const {activities} = useCatalogue();
  return (
    <Page>
      <Header
        hue="purple"
        title="About Playsprig"
        below={`Version ${version}`}
        onBack={navigation.goBack}
      />
      <PageBody narrow>
        <SectionCard emoji="✍️" title="How the activities were made">
          <Text>
            {`All ${activityCount(activities.length)} were written by an AI model, following published early-years frameworks and child safety guidance. Automatic safety checks and a second reading by a model came next.`}
          </Text>
          <Text>
            No educator or clinician has reviewed them, and no organization
            endorses them. You know your child best: read the safety reminders,
            stay close, and skip anything that doesn't feel right.
          </Text>
        </SectionCard>
        <SectionCard emoji="🔤" title="Fonts and icons">
          {licenses.map(license => (
            <License key={license.name} {...license} />
          ))}
        </SectionCard>
      </PageBody>
    </Page>
  );
}
