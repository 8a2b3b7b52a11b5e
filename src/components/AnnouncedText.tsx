import type { ComponentProps, ReactElement } from 'react';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

type AnnouncedTextProps = Omit<ComponentProps<typeof AppText>, 'children'> & { text: string };

export function AnnouncedText({ text, ...textProps }: AnnouncedTextProps): ReactElement {
  useAnnouncement(text);
  return <AppText {...textProps}>{text}</AppText>;
}
