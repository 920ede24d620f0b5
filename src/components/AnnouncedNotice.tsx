import type { ComponentProps, ReactElement } from 'react';

import { Notice } from './Notice';
import { useAnnouncement } from '../hooks/useAnnouncement';

export function AnnouncedNotice(props: ComponentProps<typeof Notice>): ReactElement {
  useAnnouncement(props.message);
  return <Notice {...props} />;
}
