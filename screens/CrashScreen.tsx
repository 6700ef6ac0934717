import type {FallbackProps} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../components/EmptyState';
import {Stack} from '../components/Layout';
import {Page, PageBody} from '../components/Page';

/** Stands in for the whole app after a render error. It neither reads nor writes any record. */
export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  return (
    <Page>
      <PageBody>
        <Stack style={styles.middle}>
          <EmptyState
            emoji="🙈"
            title="Oops, we tripped"
            detail="Something went wrong on that screen. Everything you saved is safe."
            action={{
              label: 'Back to the start',
              onPress: () => resetErrorBoundary(),
            }}
          />
        </Stack>
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: {flexGrow: 1, justifyContent: 'center'},
});
