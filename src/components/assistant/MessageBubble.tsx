import { memo } from 'react';
import { View } from 'react-native';
import type { ChatMessage } from '../../models/chat';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Answer } from './Answer';
import { Refusal } from './Refusal';

export const MessageBubble = memo(({ message }: { message: ChatMessage }) => {
  const styles = useStyles();
  const { role, text, details } = message;
  const [citation] = message.citations;
  if (role === 'user') {
    return (
      <View style={styles.question}>
        <AppText color="onPrimary">{text}</AppText>
      </View>
    );
  }
  return (
    <Card style={styles.reply}>
      {details?.kind === 'answer' && citation ? (
        <Answer reply={message} citation={citation} details={details} />
      ) : (
        <Refusal reply={message} />
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderBottomEndRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
  reply: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderTopStartRadius: SPACING.xs,
  },
}));
