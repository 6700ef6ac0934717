import {Modal, ScrollView, StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../config/scales';
import type {Hue} from '../config/theme';
import {Problem} from './Announced';
import {Button, type Action} from './Button';
import {Row, Stack} from './Layout';
import {Message, type MessageProps} from './Message';
import {useTheme} from './useTheme';

type Props = MessageProps & {
  problem?: string | null;
  confirm: Action & {hue?: Hue};
  cancel: Action;
};

/** A question that is asked for as long as it is rendered. The safe answer comes first. */
export function Dialog({problem = null, confirm, cancel, ...message}: Props) {
  const {card, scrim} = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={message.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={cancel.onPress}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{backgroundColor: scrim}}
        contentContainerStyle={styles.backdrop}>
        <Stack gap="md" style={[styles.dialog, {backgroundColor: card}]}>
          <Message size={44} {...message} />
          <Problem>{problem}</Problem>
          <Row wrap>
            <Button outline grow={1} {...cancel} />
            <Button grow={1} {...confirm} />
          </Row>
        </Stack>
      </ScrollView>
    </Modal>
  );
}

/** Asked before typed text would be lost. */
export function DiscardDialog({
  onDiscard,
  onKeep,
}: {
  onDiscard(): void;
  onKeep(): void;
}) {
  return (
    <Dialog
      emoji="✏️"
      title="Leave without saving?"
      detail="What you entered here won't be kept."
      confirm={{label: 'Discard', hue: 'red', onPress: onDiscard}}
      cancel={{label: 'Keep editing', onPress: onKeep}}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 60,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: SPACE.gutter,
    borderRadius: RADIUS.header,
  },
});
