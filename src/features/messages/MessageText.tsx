import { AppText, type AppTextProps } from '../../ui';
import { type MentionText, splitAtMentions } from './mentionText';

/** Text with its mentions highlighted. */
export function MessageText({ content, ...textProps }: AppTextProps & { content: MentionText }) {
  return (
    <AppText {...textProps}>
      {splitAtMentions(content).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} color="selection" weight="500">
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}
